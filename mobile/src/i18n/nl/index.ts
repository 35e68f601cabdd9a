import { errors } from '@benchpot/domain/i18n/nl/errors';
import { account } from './account';
import { attendance } from './attendance';
import { auth } from './auth';
import { calendar } from './calendar';
import { cashBook } from './cashBook';
import { charge } from './charge';
import { common } from './common';
import { costs } from './costs';
import { duties } from './duties';
import { fines } from './fines';
import { goals } from './goals';
import { imports } from './imports';
import { invites } from './invites';
import { kitty } from './kitty';
import { ledger } from './ledger';
import { members } from './members';
import { more } from './more';
import { notices } from './notices';
import { pay } from './pay';
import { premium } from './premium';
import { teams } from './teams';

export { nl as dateLocale } from 'date-fns/locale/nl';

export const texts = {
  errors,
  common,
  charge,
  auth,
  account,
  teams,
  more,
  members,
  invites,
  kitty,
  ledger,
  cashBook,
  pay,
  fines,
  costs,
  goals,
  premium,
  calendar,
  attendance,
  duties,
  notices,
  imports,
};
