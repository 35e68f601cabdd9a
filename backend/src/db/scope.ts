import type { Language } from '@benchpot/domain/i18n/languages';
import type { World } from '../runtime';
import type { Db } from './tables';
import type { UserRow } from './tables/accounts';
import type { MemberRow, TeamRow } from './tables/teams';

/** One open transaction, and what it knows. Every service takes one as its first argument. */
export interface Scope {
  db: Db;
  now: Date;
  world: World;
}

/** In a write this holds the team's lock, so what it reads stays true until it commits. */
export interface TeamScope extends Scope {
  team: TeamRow;
  /** The date in the team's time zone. */
  today: string;
  /** Null in jobs and webhooks. */
  actor: MemberRow | null;
}

export interface VisitorScope extends Scope {
  language: Language;
}

export interface AccountScope extends VisitorScope {
  user: UserRow;
  sessionId: string;
}

export interface MemberScope extends AccountScope, TeamScope {
  actor: MemberRow;
}
