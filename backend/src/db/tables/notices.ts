import type { NoticeKind } from '@benchpot/domain/i18n/en/notices';
import type { MessageParams } from '@benchpot/domain/i18n/translator';
import type { NoticeCategory, PreferenceKey } from '@benchpot/domain/rules/notices';
import type { Generated, Selectable } from 'kysely';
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
    /** For each key of `params` that holds a member's name, the id of that member. */
    memberIdsByParam: Generated<Record<string, string>>;
    path: string;
    /** The charges that a reminder is about. */
    chargeIds: string[] | null;
    createdAt: Timestamp;
    readAt: Timestamp | null;
    /** Set once mail is queued in place of a push whose device no longer exists. */
    fallbackMailQueued: Generated<boolean>;
    unsubscribeTokenHash: Buffer | null;
  };
  notificationPreferences: Record<PreferenceKey, Generated<boolean>> & {
    teamId: string;
    userId: string;
  };
  devices: {
    id: Generated<string>;
    userId: string;
    sessionId: string;
    token: string;
    /** Carries the unique constraint, since `token` can exceed the size limit of an index row. */
    tokenHash: Buffer;
  };
  manualReminders: { id: Generated<string>; teamId: string; memberId: string; sentOn: string };
}

export type NoticeRow = Selectable<NoticesTables['notices']>;
