import type { NoticeKind } from '@benchpot/domain/i18n/en/notices';
import type { MessageParams } from '@benchpot/domain/i18n/translator';
import type { NoticeCategory } from '@benchpot/domain/rules/notices';
import { inBatches } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { MemberRow } from '../../db/tables/teams';
import { activeMembers } from '../members';

export interface Notice {
  kind: NoticeKind;
  to: readonly string[] | 'everyone' | 'admins';
  /** The toggle that silences its push and mail, or null if none does. */
  category: NoticeCategory | null;
  /** Also goes by e-mail to someone who has no device registered. */
  important?: boolean;
  /** For its text, beside `actor`, `team` and `currency`, which every notice has. */
  params?: MessageParams;
  /** The screen that it opens, below the team's address: `charges/…`. */
  path: string;
}

function isAddressed({ to }: Notice, member: MemberRow) {
  if (to === 'admins') return member.role === 'admin';
  return to === 'everyone' || to.includes(member.id);
}

/** Tells members of something, in the transaction that causes it. Nobody hears of their own action. */
export async function notify(scope: TeamScope, ...notices: Notice[]) {
  const { db, team, actor, now } = scope;
  const others = (await activeMembers(scope)).filter(member => member.id !== actor?.id);
  const rows = notices.flatMap(notice =>
    others.flatMap(member =>
      member.userId && isAddressed(notice, member)
        ? {
            teamId: team.id,
            userId: member.userId,
            kind: notice.kind,
            category: notice.category,
            important: notice.important ?? false,
            params: {
              actor: actor?.name ?? '',
              team: team.name,
              currency: team.currency,
              ...notice.params,
            },
            path: notice.path,
            createdAt: now,
          }
        : [],
    ),
  );
  for (const batch of inBatches(rows)) await db.insertInto('notices').values(batch).execute();
}
