import { getJoinPath, INVITE_VALID_DAYS } from '@benchpot/domain/rules/invites';
import { addHours } from 'date-fns/addHours';
import type { MemberScope, Scope, TeamScope } from '../db/scope';
import type { InviteRow } from '../db/tables/invites';
import { getTranslator } from '../i18n/translate';
import { found } from '../refusals';
import { newToken } from '../support/tokens';
import { composeMail } from './mail/layout';
import { mailQueue } from './mail/queue';
import { requireActiveMembers } from './members';
import { requireNoAccount } from './membership';

export const getInviteUrl = ({ world }: Scope, invite: InviteRow) =>
  world.settings.PUBLIC_URL + getJoinPath(invite.token);

/** Creates one invite per entry of `memberIds`: a personal one, or a team invite for null. */
export function createInvites({ db, team, now }: TeamScope, memberIds: readonly (string | null)[]) {
  const rows = memberIds.map(memberId => ({
    teamId: team.id,
    memberId,
    token: newToken(),
    createdAt: now,
    expiresAt: addHours(now, INVITE_VALID_DAYS * 24),
  }));
  return db.insertInto('invites').values(rows).returningAll().execute();
}

/** Queues an e-mail with a personal invite for each member without an account in `recipients`. */
export async function sendPersonalInvites(
  scope: MemberScope,
  recipients: readonly { memberId: string; email: string }[],
) {
  if (recipients.length === 0) return;
  const { actor, team, language } = scope;
  const translate = getTranslator(language);
  const memberIds = recipients.map(recipient => recipient.memberId);
  const members = await requireActiveMembers(scope, memberIds);
  members.forEach(requireNoAccount);
  const invites = await createInvites(scope, memberIds);

  for (const { memberId, email } of recipients) {
    const { name } = found(members.find(member => member.id === memberId));
    const invite = found(invites.find(candidate => candidate.memberId === memberId));
    const params = { name, admin: actor.name, team: team.name, days: INVITE_VALID_DAYS };
    const mail = composeMail(scope, {
      to: email,
      language,
      subject: translate('inviteMail.subject', params),
      heading: translate('inviteMail.heading', params),
      paragraphs: [translate('inviteMail.body', params)],
      action: { label: translate('inviteMail.action'), url: getInviteUrl(scope, invite) },
      smallPrint: translate('inviteMail.smallPrint', params),
    });
    await mailQueue.add(scope, mail);
  }
}
