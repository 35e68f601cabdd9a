import { noticesContract } from '@benchpot/domain/contract/notices';
import { usePagedRead, useRead } from './reads';
import { useWrite } from './writes';

export const useNotices = () => usePagedRead(noticesContract.list, {});

export const useMarkNoticesRead = () =>
  useWrite(noticesContract.markRead, {
    optimistic: (_input, patch) =>
      patch(noticesContract.getUnreadCount, () => ({ unreadCount: 0 })),
  });

export const useNotificationPreferences = () => useRead(noticesContract.getPreferences, {});

export const useUpdateNotificationPreferences = () =>
  useWrite(noticesContract.updatePreferences, {
    optimistic: (changes, patch) =>
      patch(noticesContract.getPreferences, preferences => ({ ...preferences, ...changes })),
  });
