import { errors } from '@benchpot/domain/i18n/de/errors';
import { attendance } from './attendance';
import { auth } from './auth';
import { calendar } from './calendar';
import { cashBook } from './cashBook';
import { costs } from './costs';
import { duties } from './duties';
import { fines } from './fines';
import { imports } from './imports';
import { invites } from './invites';
import { ledger } from './ledger';
import { members } from './members';
import { more } from './more';
import { pay } from './pay';
import { premium } from './premium';
import { texts as startTexts } from './start';

export { dateLocale } from './start';

export const texts = {
  ...startTexts,
  errors,
  auth,
  more,
  members,
  invites,
  ledger,
  cashBook,
  pay,
  fines,
  costs,
  premium,
  calendar,
  attendance,
  duties,
  imports,
};
