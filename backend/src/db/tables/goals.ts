import type { GoalPeriod, GoalStatus } from '@benchpot/domain/rules/goals';
import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from './columns';
import type { SourceColumns } from './costs';

export interface GoalsTables {
  goals: SourceColumns & {
    name: string;
    targetCents: number;
    contributionCents: number;
    period: GoalPeriod;
    startsOn: string;
    deadline: string;
    /** The start of the first period that is neither charged nor skipped. It can exceed `deadline`. */
    nextPeriodOn: string;
    status: Generated<Exclude<GoalStatus, 'ended'>>;
    /** The highest target that the admins were notified of reaching. */
    notifiedTargetCents: Generated<number>;
  };
  purchases: {
    purchaseId: string;
    teamId: string;
    purchaseToken: string;
    expiresAt: Timestamp;
    verifiedAt: Timestamp;
  };
  /** One row each time the premium job has applied the free limits to a team. */
  premiumLapses: { teamId: string; processedAt: Timestamp };
}

export type GoalRow = Selectable<GoalsTables['goals']>;
