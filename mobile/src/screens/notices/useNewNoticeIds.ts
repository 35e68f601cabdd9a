import type { InboxNotice } from '@benchpot/domain/contract/notices';
import { useEffect, useState } from 'react';
import { isRefusal } from '../../api/client';
import { useMarkNoticesRead } from '../../api/notices';
import { showFailure } from '../../feedback/toasts';
import { useIsOffline } from '../../stores/connection';

/** The offline banner reports a lost connection, and the write repeats when it returns. */
function showServerFailure(error: unknown) {
  if (!isRefusal(error, 'outcomeUnknown') && !isRefusal(error, 'noConnection')) showFailure(error);
}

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
    if (throughSeq !== undefined && !isOffline) markRead({ throughSeq }).catch(showServerFailure);
  }, [throughSeq, isOffline, markRead]);
  return newIds;
}
