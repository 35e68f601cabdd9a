import { errors } from '@benchpot/domain/i18n/en/errors';
import { notices } from '@benchpot/domain/i18n/en/notices';
import { accountMail } from './accountMail';
import { documents } from './documents';
import { feed } from './feed';
import { general } from './general';
import { inviteMail } from './inviteMail';
import { teamMail } from './teamMail';

export const en = { errors, notices, general, accountMail, inviteMail, teamMail, feed, documents };
