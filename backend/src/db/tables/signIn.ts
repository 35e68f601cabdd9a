import type { Selectable } from 'kysely';
import type { Timestamp } from './columns';

export interface SignInTables {
  signInTokens: {
    tokenHash: Buffer;
    codeHash: Buffer;
    purpose: 'magicLink' | 'passwordReset';
    email: string;
    /** The name for the account, if the token creates one. */
    displayName: string | null;
    destination: string | null;
    expiresAt: Timestamp;
  };
  emailConfirmations: {
    tokenHash: Buffer;
    userId: string;
    /** The user's current address, or the one that replaces it on confirmation. */
    email: string;
    expiresAt: Timestamp;
  };
}

export type SignInTokenRow = Selectable<SignInTables['signInTokens']>;
