import { listCharges } from './listCharges';

export const chargesHandlers = [listCharges];
