import type { NoticeKind } from '@benchpot/domain/i18n/en/notices';
import type { MessageParams } from '@benchpot/domain/i18n/translator';
import type { NoticeCategory } from '@benchpot/domain/rules/notices';
import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface NoticesTables {
  notices: {
    id: Generated<string>;
    seq: Generated<number>;
    teamId: string;
    userId: string;
    kind: NoticeKind;
    category: NoticeCategory | null;
    important: boolean;
    params: MessageParams;
    path: string;
    createdAt: Timestamp;
    readAt: Timestamp | null;
  };
}
