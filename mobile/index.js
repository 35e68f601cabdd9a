import { serverUrl } from './app.json';
import { registerPhoneApp } from './registerPhoneApp';

// The second argument takes the publisher's `push` and `billing` adapters: see docs/adapters.md.
registerPhoneApp(serverUrl, {});
