import { startInBrowser } from '../../mobile/web/start';
import { appStandIns } from '../app';

startInBrowser(appStandIns);
