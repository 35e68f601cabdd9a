import type { ErrorCode } from '../i18n/en/errors';
import type { Endpoint } from './endpoint';
import { accountContract } from './account';
import { attendanceContract } from './attendance';
import { authContract } from './auth';
import { bookkeepingContract } from './bookkeeping';
import { cashBookContract } from './cashBook';
import { chargesContract } from './charges';
import { dutiesContract } from './duties';
import { eventsContract } from './events';
import { finesContract } from './fines';
import { fixturesContract } from './fixtures';
import { goalsContract } from './goals';
import { importsContract } from './imports';
import { invitesContract } from './invites';
import { kittyContract } from './kitty';
import { ledgerContract } from './ledger';
import { membersContract } from './members';
import { noticesContract } from './notices';
import { paymentsContract } from './payments';
import { premiumContract } from './premium';
import { receiptsContract } from './receipts';
import { remindersContract } from './reminders';
import { roundsContract } from './rounds';
import { statementsContract } from './statements';
import { teamSettingsContract } from './teamSettings';
import { teamsContract } from './teams';

/** Every endpoint, by feature. The app imports only the features that a screen needs. */
const contract: Record<string, Record<string, Endpoint>> = {
  auth: authContract,
  account: accountContract,
  teams: teamsContract,
  teamSettings: teamSettingsContract,
  members: membersContract,
  invites: invitesContract,
  kitty: kittyContract,
  charges: chargesContract,
  ledger: ledgerContract,
  cashBook: cashBookContract,
  bookkeeping: bookkeepingContract,
  payments: paymentsContract,
  statements: statementsContract,
  fines: finesContract,
  receipts: receiptsContract,
  rounds: roundsContract,
  goals: goalsContract,
  premium: premiumContract,
  events: eventsContract,
  attendance: attendanceContract,
  fixtures: fixturesContract,
  duties: dutiesContract,
  notices: noticesContract,
  reminders: remindersContract,
  imports: importsContract,
};

export const endpoints = Object.entries(contract).flatMap(([feature, declared]) =>
  Object.entries(declared).map(([action, endpoint]) => ({
    name: `${feature}.${action}`,
    endpoint,
  })),
);

/** Refusals that any endpoint may give, beside those it declares. */
export const COMMON_ERRORS: readonly ErrorCode[] = [
  'invalidInput',
  'unreadableRequest',
  'signedOut',
  'forbidden',
  'notFound',
  'tooManyTries',
  'requestTooLarge',
  'fileMissing',
  'fileTooLarge',
  'keyReused',
  'stillWorking',
  'serverError',
];
