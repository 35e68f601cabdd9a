import { startInBrowser } from './start';

startInBrowser({});
