import { TEAM_RESTORE_DAYS } from '@benchpot/domain/rules/teams';
import { randomUUID } from 'node:crypto';
import type { MemberScope } from '../../db/scope';
import { getTranslator } from '../../i18n/translate';
import { queueMail } from '../../services/accounts/mails';
import { devicePushQueue } from '../../services/notices/delivery';

const selectOtherMembers = ({ db, team, actor }: MemberScope) =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .where('teamId', '=', team.id)
    .where('status', '=', 'active')
    .where('members.id', '<>', actor.id);

const getMessageParams = ({ team, actor }: MemberScope) => ({
  actor: actor.name,
  team: team.name,
  days: TEAM_RESTORE_DAYS,
});

async function queueDeletionMails(scope: MemberScope) {
  const recipients = await selectOtherMembers(scope)
    .select(['users.email', 'language'])
    .where('emailConfirmedAt', 'is not', null)
    .execute();
  const params = getMessageParams(scope);
  for (const recipient of recipients) {
    await queueMail(scope, recipient, translate => ({
      subject: translate('accountMail.teamDeleted.subject', params),
      heading: translate('accountMail.teamDeleted.subject', params),
      paragraphs: [translate('accountMail.teamDeleted.body', params)],
      warning: translate('accountMail.teamDeleted.restore', params),
      action: {
        label: translate('accountMail.teamDeleted.action'),
        url: scope.world.settings.PUBLIC_URL,
      },
    }));
  }
}

async function queueDeletionPushes(scope: MemberScope) {
  const devices = await selectOtherMembers(scope)
    .innerJoin('devices', 'devices.userId', 'users.id')
    .select(['devices.id as deviceId', 'devices.userId', 'language'])
    .execute();
  const params = getMessageParams(scope);
  for (const { language, ...device } of devices) {
    const translate = getTranslator(language);
    const message = {
      id: randomUUID(),
      teamName: scope.team.name,
      title: translate('accountMail.teamDeleted.subject', params),
      body: translate('accountMail.teamDeleted.restore', params),
      path: '/',
    };
    await devicePushQueue.add(scope, { ...device, message });
  }
}

/** Uses no notice, because the inbox is hidden together with its team. Requires system rights. */
export async function announceDeletion(scope: MemberScope) {
  await queueDeletionMails(scope);
  await queueDeletionPushes(scope);
}
