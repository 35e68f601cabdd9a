import { startInBrowser } from '../../mobile/web/start';
import { appStandIns } from '../app';

void startInBrowser(appStandIns);
