import { describeTranslations } from '../../../domain/test/describeTranslations';
import { texts as de } from './de';
import { en } from './en';
import { texts as nl } from './nl';

describeTranslations(en, { nl, de });
