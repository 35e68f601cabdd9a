import { errors } from '@benchpot/domain/i18n/en/general';
import { account } from './account';
import { charge } from './charge';
import { common } from './common';
import { goals } from './goals';
import { kitty } from './kitty';
import { notices } from './notices';
import { teams } from './teams';

export { enUS as dateLocale } from 'date-fns/locale/en-US';

export const texts = { errors, account, charge, common, goals, kitty, notices, teams };
