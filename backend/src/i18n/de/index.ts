import { errors } from '@benchpot/domain/i18n/de/errors';
import { notices } from '@benchpot/domain/i18n/de/notices';
import { accountMail } from './accountMail';
import { documents } from './documents';
import { feed } from './feed';
import { general } from './general';
import { inviteMail } from './inviteMail';
import { teamMail } from './teamMail';

export { de as dateLocale } from 'date-fns/locale/de';

export const texts = {
  errors,
  notices,
  general,
  accountMail,
  inviteMail,
  teamMail,
  feed,
  documents,
};
