import type { InboxNotice } from '@benchpot/domain/contract/notices';
import { useEffect, useState } from 'react';
import { useMarkNoticesRead } from '../../api/notices';
import { showFailure } from '../../feedback/toasts';
import { useIsOffline } from '../../stores/connection';

/** Marks `notices` as read, and returns the ids that were unread at any time since mounting. */
export function useNewNoticeIds(notices: readonly InboxNotice[] = []) {
  const { run: markRead } = useMarkNoticesRead();
  const isOffline = useIsOffline();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());

  const unreadNotices = notices.filter(notice => !notice.isRead);
  if (unreadNotices.some(notice => !newIds.has(notice.id))) {
    setNewIds(new Set([...newIds, ...unreadNotices.map(notice => notice.id)]));
  }

  const throughSeq = unreadNotices[0]?.seq;
  useEffect(() => {
    if (throughSeq !== undefined && !isOffline) markRead({ throughSeq }).catch(showFailure);
  }, [throughSeq, isOffline, markRead]);
  return newIds;
}
