import type { Generated } from 'kysely';

export interface FinesTables {
  fineRules: {
    id: Generated<string>;
    seq: Generated<number>;
    teamId: string;
    name: string;
    defaultAmountCents: number;
    archived: Generated<boolean>;
  };
}
