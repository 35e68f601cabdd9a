import type { Member, Team } from '@benchpot/domain/contract/teams';
import { byName, labelNamesakes } from '@benchpot/domain/rules/names';
import { isAdmin, type Standing } from '@benchpot/domain/rules/permissions';
import { createContext, useContext } from 'react';

export interface Teammate extends Member {
  name: string;
  /** The full name, with a number after it for a namesake. */
  label: string;
  /** The shortest name that is theirs alone in this team. */
  shortName: string;
}

export interface OpenTeam extends Team {
  me: Teammate;
  isAdmin: boolean;
  /** What the permission rules take. */
  standing: Standing;
  /** In the team now, by name. */
  members: Teammate[];
  formerMembers: Teammate[];
  /** Anyone who ever was a member. */
  member: (memberId: string) => Teammate;
}

export function openTeam(team: Team, formerMemberName: string): OpenTeam {
  const named = team.members
    .map(member => ({ ...member, name: member.name ?? formerMemberName }))
    .sort(byName);
  const members = labelNamesakes(named.filter(({ status }) => status === 'active'));
  const formerMembers = labelNamesakes(named.filter(({ status }) => status === 'removed'));
  const byId = new Map([...members, ...formerMembers].map(member => [member.id, member]));
  // A list can name a newcomer a moment before the team itself is refetched.
  const member = (id: string): Teammate =>
    byId.get(id) ?? {
      id,
      name: '…',
      label: '…',
      shortName: '…',
      seq: 0,
      role: 'member',
      status: 'active',
      hasAccount: false,
      avatarUrl: null,
    };
  const standing = { team, actor: member(team.myMemberId) };
  return {
    ...team,
    me: standing.actor,
    isAdmin: isAdmin(standing),
    standing,
    members,
    formerMembers,
    member,
  };
}

export const TeamContext = createContext<OpenTeam | null>(null);

/** The team whose screens are open. */
export function useTeam(): OpenTeam {
  const team = useContext(TeamContext);
  if (!team) throw new Error('This screen belongs inside a team.');
  return team;
}
