import type { DutyIconName } from '@benchpot/domain/rules/duties';
import type { Generated, Selectable } from 'kysely';

export interface DutiesTables {
  dutyTypes: {
    id: Generated<string>;
    seq: Generated<number>;
    teamId: string;
    name: string;
    icon: DutyIconName;
    /** The default number of members per event or date. */
    assigneeCount: number;
    archived: Generated<boolean>;
  };
  dutyAssignments: {
    id: Generated<string>;
    seq: Generated<number>;
    teamId: string;
    dutyTypeId: string;
    /** Exactly one of `eventId` and `scheduledOn` is set. */
    eventId: string | null;
    scheduledOn: string | null;
    memberId: string;
    done: Generated<boolean>;
  };
}

export type DutyTypeRow = Selectable<DutiesTables['dutyTypes']>;
