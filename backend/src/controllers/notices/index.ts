import { deviceHandlers } from './devices';
import { inboxHandlers } from './inbox';
import { preferenceHandlers } from './preferences';

export const noticesHandlers = [...inboxHandlers, ...preferenceHandlers, ...deviceHandlers];
