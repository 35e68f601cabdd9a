import { errors } from '@benchpot/domain/i18n/nl/errors';
import { notices } from '@benchpot/domain/i18n/nl/notices';
import { accountMail } from './accountMail';
import { documents } from './documents';
import { feed } from './feed';
import { general } from './general';
import { inviteMail } from './inviteMail';
import { teamMail } from './teamMail';

export { nl as dateLocale } from 'date-fns/locale/nl';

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
