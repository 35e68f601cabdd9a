import { errors } from '@benchpot/domain/i18n/de/general';
import { account } from './account';
import { charge } from './charge';
import { common } from './common';
import { goals } from './goals';
import { kitty } from './kitty';
import { notices } from './notices';
import { teams } from './teams';

export { de as dateLocale } from 'date-fns/locale/de';

export const texts = { errors, account, charge, common, goals, kitty, notices, teams };
