import type { Role } from '@benchpot/domain/rules/permissions';
import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from './columns';

export interface TeamsTables {
  teams: {
    id: Generated<string>;
    name: string;
    sport: string;
    currency: string;
    timeZone: string;
    seasonStart: Generated<string>;
    accountHolder: string | null;
    iban: string | null;
    providerAccount: string | null;
    membersMayFine: Generated<boolean>;
    membersMayAddReceipts: Generated<boolean>;
    premiumUntil: Timestamp | null;
    createdBy: string | null;
    createdAt: Timestamp;
    deletedAt: Timestamp | null;
  };
  members: {
    id: Generated<string>;
    seq: Generated<number>;
    teamId: string;
    userId: string | null;
    name: string;
    avatarUrl: string | null;
    role: Generated<Role>;
    status: Generated<'active' | 'removed'>;
    /** RF references. The first is the one shown; a merge adds the other member's. */
    paymentReferences: string[];
    joinedAt: Timestamp;
    removedAt: Timestamp | null;
    /** When they deleted their account. */
    erasedAt: Timestamp | null;
  };
}

export type TeamRow = Selectable<TeamsTables['teams']>;
export type MemberRow = Selectable<TeamsTables['members']>;
