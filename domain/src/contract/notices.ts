import * as z from 'zod';
import { NOTICE_CATEGORIES } from '../rules/notices';
import { accountEndpoint, teamEndpoint } from './endpoint';
import { cursor, day, id, nothing, pageOf, text, timestamp } from './fields';

/** What the server's `PushSender` sends and the app's `PushGateway` receives. */
export interface PushMessage {
  /** A redelivered message has the same one. */
  id: string;
  teamName: string;
  title: string;
  body: string;
  /** The screen to open, such as `/teams/<teamId>/pay`. */
  path: string;
}

const inboxNotice = z.object({
  id,
  seq: z.int(),
  category: z.enum(NOTICE_CATEGORIES).nullable(),
  title: z.string(),
  body: z.string(),
  path: z.string(),
  createdOn: day,
  createdAt: timestamp,
  isRead: z.boolean(),
});
export type InboxNotice = z.infer<typeof inboxNotice>;

const preferences = z.object({
  fines: z.boolean(),
  events: z.boolean(),
  rounds: z.boolean(),
  reminders: z.boolean(),
  duties: z.boolean(),
  otherMail: z.boolean(),
});

export const noticesContract = {
  list: teamEndpoint({
    summary: 'My inbox in this team, newest first, in the language of the request',
    method: 'GET',
    path: '/notices',
    permission: 'member',
    input: z.object({ cursor }),
    output: pageOf(inboxNotice),
  }),
  getUnreadCount: teamEndpoint({
    summary: 'How many of my notices in this team are unread',
    method: 'GET',
    path: '/notices/unread-count',
    permission: 'member',
    input: nothing,
    output: z.object({ unreadCount: z.int() }),
  }),
  markRead: teamEndpoint({
    summary: 'Mark my notices as read: all of them, or those up to `throughSeq`',
    method: 'POST',
    path: '/notices/read',
    permission: 'member',
    input: z.object({ throughSeq: z.int().min(0).optional() }),
    output: nothing,
  }),
  getPreferences: teamEndpoint({
    summary: 'My notification preferences in this team',
    method: 'GET',
    path: '/notification-preferences',
    permission: 'member',
    input: nothing,
    output: preferences.extend({ email: z.string(), isEmailConfirmed: z.boolean() }),
  }),
  updatePreferences: teamEndpoint({
    summary: 'Change my notification preferences in this team',
    method: 'PATCH',
    path: '/notification-preferences',
    permission: 'member',
    input: preferences.partial(),
    output: nothing,
  }),
  registerDevice: accountEndpoint({
    summary: 'Send my pushes to this device for as long as this session lasts',
    method: 'PUT',
    path: '/device',
    input: z.object({ deviceToken: text(4096) }),
    output: nothing,
    errors: ['pushUnavailable'],
  }),
  unregisterDevice: accountEndpoint({
    summary: 'Stop pushes to the device of this session',
    method: 'DELETE',
    path: '/device',
    input: nothing,
    output: nothing,
  }),
};
