import type { Kysely } from 'kysely';
import type { AccountsTables } from './accounts';
import type { CalendarTables } from './calendar';
import type { CostsTables } from './costs';
import type { DutiesTables } from './duties';
import type { FinesTables } from './fines';
import type { GoalsTables } from './goals';
import type { ImportsTables } from './imports';
import type { InvitesTables } from './invites';
import type { MoneyTables } from './money';
import type { NoticesTables } from './notices';
import type { PaymentsTables } from './payments';
import type { SignInTables } from './signIn';
import type { TeamsTables } from './teams';

export interface Tables
  extends
    AccountsTables,
    SignInTables,
    TeamsTables,
    InvitesTables,
    MoneyTables,
    PaymentsTables,
    NoticesTables,
    FinesTables,
    CostsTables,
    GoalsTables,
    CalendarTables,
    DutiesTables,
    ImportsTables {}

export type Db = Kysely<Tables>;
