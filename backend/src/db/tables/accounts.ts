import type { Language } from '@benchpot/domain/i18n/languages';
import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from './columns';

export interface AccountsTables {
  users: {
    id: Generated<string>;
    email: string;
    emailConfirmedAt: Timestamp | null;
    displayName: string;
    avatarUrl: string | null;
    language: Language;
    createdAt: Timestamp;
  };
  passwords: { userId: string; hash: string };
  avatars: { id: Generated<string>; userId: string; jpeg: Buffer };
  sessions: { id: Generated<string>; userId: string; tokenHash: Buffer; renewedAt: Timestamp };
  idempotencyKeys: {
    keyHash: Buffer;
    fingerprint: Buffer;
    sealedReply: Buffer | null;
    createdAt: Timestamp;
  };
  /** Written by rate-limiter-flexible. `expire` is in milliseconds since the Unix epoch. */
  rateLimits: { key: string; points: number; expire: number | null };
  productionUse: { firstStartedAt: Timestamp };
}

export type UserRow = Selectable<AccountsTables['users']>;
