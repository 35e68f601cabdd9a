import type { AppAdapters } from '../../mobile/src/platform';
import { billing } from './billing';
import { push } from './push';

export const appStandIns: AppAdapters = { billing, push };
