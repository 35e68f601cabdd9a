import { getBreakdown } from './getBreakdown';
import { getCharge } from './getCharge';
import { getPayableCharges } from './getPayableCharges';
import { listActivity } from './listActivity';
import { listLedger } from './listLedger';

export const ledgerHandlers = [
  listLedger,
  getPayableCharges,
  getCharge,
  getBreakdown,
  listActivity,
];
