import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface InvitesTables {
  invites: {
    id: Generated<string>;
    teamId: string;
    token: string;
    revoked: Generated<boolean>;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
}
