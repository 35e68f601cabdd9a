import type { PushMessage } from '@benchpot/domain/contract/notices';
import { isMailEnabled, isPushEnabled } from '@benchpot/domain/rules/notices';
import { asSystem, viewTeam } from '../../db/asSystem';
import type { Scope } from '../../db/scope';
import type { Runtime } from '../../runtime';
import { enforceTimeout } from '../../support/timeout';
import { defineQueue } from '../queue';
import { findDeliverableNotice, type DeliverableNotice } from './deliverableNotice';
import { composeNoticeMail } from './noticeMail';
import { renderNotice } from './renderNotice';

const PUSH_TIMEOUT_MS = 8000;

interface MailDelivery {
  noticeId: string;
}

interface PushDelivery extends MailDelivery {
  deviceId: string;
}

interface DevicePush {
  userId: string;
  deviceId: string;
  message: PushMessage;
}

/** For a push that has no notice in an inbox. */
export const devicePushQueue = defineQueue<DevicePush>('push_message');

// The `enqueue_notice_deliveries` trigger adds to both queues by name.
export const noticePushQueue = defineQueue<PushDelivery>('push_notice');
export const noticeMailQueue = defineQueue<MailDelivery>('mail_notice');

const selectDevices = ({ db }: Scope, userId: string) =>
  db.selectFrom('devices').select('token').where('devices.userId', '=', userId);

/** Queues at most one mail for an important notice whose recipient has no device left. */
async function queueFallbackMail(scope: Scope, notice: DeliverableNotice) {
  const { numUpdatedRows } = await scope.db
    .updateTable('notices')
    .set({ fallbackMailQueued: true })
    .where('id', '=', notice.id)
    .where('important', '=', true)
    .where('fallbackMailQueued', '=', false)
    .where(builder => builder.not(builder.exists(selectDevices(scope, notice.userId))))
    .executeTakeFirst();
  if (numUpdatedRows > 0) await noticeMailQueue.add(scope, { noticeId: notice.id });
}

/** Returns false, and deletes the device, when the device can no longer receive pushes. */
export async function sendPush(runtime: Runtime, { userId, deviceId, message }: DevicePush) {
  // Undefined if the device was signed out, or moved to another user, since this job was queued.
  const device = await asSystem(runtime, scope =>
    selectDevices(scope, userId).where('id', '=', deviceId).executeTakeFirst(),
  );
  if (device && runtime.pushSender) {
    const sendCall = runtime.pushSender.send(device.token, message);
    if ((await enforceTimeout(sendCall, PUSH_TIMEOUT_MS, 'pushSender')) !== 'dead') return true;
  }
  await asSystem(runtime, ({ db }) =>
    db.deleteFrom('devices').where('id', '=', deviceId).where('userId', '=', userId).execute(),
  );
  return false;
}

export async function deliverByPush(runtime: Runtime, { noticeId, deviceId }: PushDelivery) {
  const notice = await asSystem(runtime, scope => findDeliverableNotice(scope, noticeId));
  if (!notice || !isPushEnabled(notice.preferences, notice.category)) return;

  const { id, userId, teamName, language } = notice;
  const message = { id, teamName, ...renderNotice(notice, language) };
  if (await sendPush(runtime, { userId, deviceId, message })) return;
  // The device's deletion has committed, so the last of two concurrent jobs sees that none is left.
  await asSystem(runtime, scope => queueFallbackMail(scope, notice));
}

export async function deliverByMail(runtime: Runtime, { noticeId }: MailDelivery) {
  const mail = await asSystem(runtime, async scope => {
    const notice = await findDeliverableNotice(scope, noticeId);
    if (!notice?.emailConfirmedAt || !isMailEnabled(notice.preferences, notice.category)) return;
    return composeNoticeMail(await viewTeam(scope, notice.teamId), notice);
  });
  if (mail) await runtime.mailer.send(mail);
}
