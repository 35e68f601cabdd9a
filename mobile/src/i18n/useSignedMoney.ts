import { useMoney } from './formats';

/** As `useMoney`, with a plus sign before a positive amount. */
export function useSignedMoney() {
  const formatMoney = useMoney();
  return (cents: number) => (cents > 0 ? '+' : '') + formatMoney(cents);
}
