import type { MoneyModel } from './model';

/** The charges of a receipt, round or goal that are not void. */
export const listSourceCharges = (model: MoneyModel, sourceId: string) =>
  model.charges.filter(charge => charge.sourceId === sourceId && !charge.isVoid);

export const hasPendingPayment = (model: MoneyModel, sourceId: string) =>
  listSourceCharges(model, sourceId).some(model.findPendingPayment);

export function excuseSourceCharges(model: MoneyModel, sourceId: string) {
  for (const charge of listSourceCharges(model, sourceId)) model.excuseCharge(charge);
}
