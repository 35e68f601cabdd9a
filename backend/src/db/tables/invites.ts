import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from './columns';

export interface InvitesTables {
  invites: {
    id: Generated<string>;
    teamId: string;
    token: string;
    /** Set on a personal invite: the member without an account whose history it hands over. */
    memberId: string | null;
    revoked: Generated<boolean>;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
}

export type InviteRow = Selectable<InvitesTables['invites']>;
