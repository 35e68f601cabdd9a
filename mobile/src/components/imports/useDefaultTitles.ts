import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Members can read the cash book, so a line's default title says nothing that the bank wrote. */
export function useDefaultTitles() {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      income: t('imports.line.defaultIncomeTitle'),
      spending: t('imports.line.defaultSpendingTitle'),
    }),
    [t],
  );
}
