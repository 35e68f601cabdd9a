import { describeTranslations } from '../../test/describeTranslations';
import { errors as germanErrors } from './de/errors';
import { notices as germanNotices } from './de/notices';
import { errors } from './en/errors';
import { notices } from './en/notices';
import { errors as dutchErrors } from './nl/errors';
import { notices as dutchNotices } from './nl/notices';

describeTranslations(
  { errors, notices },
  {
    nl: { errors: dutchErrors, notices: dutchNotices },
    de: { errors: germanErrors, notices: germanNotices },
  },
);
