import { day as daySchema } from '@benchpot/domain/contract/fields';
import { monthOf } from '@benchpot/domain/rules/days';

/** @param month `YYYY-MM`. Any other value gives the month of `today`. */
export const parseMonthParam = (month: string | undefined, today: string) =>
  monthOf(daySchema.safeParse(`${month}-01`).data ?? today);
