import { getKitty } from './getKitty';

export const kittyHandlers = [getKitty];
