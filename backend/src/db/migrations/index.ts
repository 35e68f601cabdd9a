import { accounts } from './accounts';
import { calendar } from './calendar';
import { chargeSearch } from './chargeSearch';
import { chargeSourceIndex } from './chargeSourceIndex';
import { costs } from './costs';
import { duties } from './duties';
import { fines } from './fines';
import { goals } from './goals';
import { imports } from './imports';
import { invites } from './invites';
import { mergedNoticeNames } from './mergedNoticeNames';
import { money } from './money';
import { notices } from './notices';
import { payments } from './payments';
import { signIn } from './signIn';
import { teams } from './teams';

/** Run in the order of their names. A released one never changes: add another. */
export const migrations = {
  '001-accounts': accounts,
  '002-signIn': signIn,
  '003-teams': teams,
  '004-invites': invites,
  '005-money': money,
  '006-payments': payments,
  '007-notices': notices,
  '008-fines': fines,
  '009-costs': costs,
  '010-goals': goals,
  '011-calendar': calendar,
  '012-duties': duties,
  '013-imports': imports,
  '014-chargeSearch': chargeSearch,
  '015-mergedNoticeNames': mergedNoticeNames,
  '016-chargeSourceIndex': chargeSourceIndex,
};
