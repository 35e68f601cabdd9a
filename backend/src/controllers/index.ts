import { accountHandlers } from './account';
import { attendanceHandlers } from './attendance';
import { authHandlers } from './auth';
import { bookkeepingHandlers } from './bookkeeping';
import { cashBookHandlers } from './cashBook';
import { chargesHandlers } from './charges';
import { dutiesHandlers } from './duties';
import { eventsHandlers } from './events';
import { finesHandlers } from './fines';
import { fixturesHandlers } from './fixtures';
import { goalsHandlers } from './goals';
import { importsHandlers } from './imports';
import { invitesHandlers } from './invites';
import { kittyHandlers } from './kitty';
import { ledgerHandlers } from './ledger';
import { membersHandlers } from './members';
import { noticesHandlers } from './notices';
import { paymentsHandlers } from './payments';
import { premiumHandlers } from './premium';
import { receiptsHandlers } from './receipts';
import { remindersHandlers } from './reminders';
import { roundsHandlers } from './rounds';
import { statementsHandlers } from './statements';
import { teamsHandlers } from './teams';

export const handlers = [
  ...authHandlers,
  ...accountHandlers,
  ...teamsHandlers,
  ...membersHandlers,
  ...invitesHandlers,
  ...kittyHandlers,
  ...chargesHandlers,
  ...ledgerHandlers,
  ...cashBookHandlers,
  ...bookkeepingHandlers,
  ...paymentsHandlers,
  ...statementsHandlers,
  ...finesHandlers,
  ...receiptsHandlers,
  ...roundsHandlers,
  ...goalsHandlers,
  ...premiumHandlers,
  ...eventsHandlers,
  ...attendanceHandlers,
  ...fixturesHandlers,
  ...dutiesHandlers,
  ...noticesHandlers,
  ...remindersHandlers,
  ...importsHandlers,
];
