import { correctOpenCharge, payShareDirectly, voidOpenCharge } from './changeCharge';
import { listCharges } from './listCharges';

export const chargesHandlers = [listCharges, voidOpenCharge, correctOpenCharge, payShareDirectly];
