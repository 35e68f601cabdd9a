import { useEffect } from 'react';
import { showFailure } from '../feedback/toasts';
import { setLanguage } from '../stores/language';
import { useRead } from './reads';
import { startEndpoints } from './startEndpoints';
import { useWrite } from './writes';

/** Reads the account, and switches the app to its language. */
export function useAccount() {
  const account = useRead(startEndpoints.getAccount, {});
  const language = account.data?.language;
  const { isFetchedAfterMount } = account;
  useEffect(() => {
    // A response restored from the cache can be older than the stored language.
    if (language && isFetchedAfterMount) setLanguage(language).catch(showFailure);
  }, [language, isFetchedAfterMount]);
  return account;
}

export const useResendConfirmation = () => useWrite(startEndpoints.resendConfirmation);

export const useMyTeams = () => useRead(startEndpoints.listTeams, {});
export const useDeletedTeams = () => useRead(startEndpoints.listDeletedTeams, {});
export const useRestoreTeam = () => useWrite(startEndpoints.restoreTeam);

export const useKitty = () => useRead(startEndpoints.getKitty, {});
export const useGoals = () => useRead(startEndpoints.listGoals, {});
export const usePendingPayments = () => useRead(startEndpoints.listPendingPayments, {});
export const useUnreadCount = () => useRead(startEndpoints.getUnreadCount, {});
