export const ROLES = ['admin', 'member'] as const;
export type Role = (typeof ROLES)[number];

export interface Standing {
  actor: { id: string; role: Role };
  team: { membersMayFine: boolean; membersMayAddReceipts: boolean };
}

export const isAdmin = ({ actor }: Pick<Standing, 'actor'>) => actor.role === 'admin';

/** The permissions that an endpoint can name. */
export const permissions = {
  member: () => true,
  admin: isAdmin,
  giveFines: standing => isAdmin(standing) || standing.team.membersMayFine,
  addReceipts: standing => isAdmin(standing) || standing.team.membersMayAddReceipts,
} satisfies Record<string, (standing: Standing) => boolean>;

export type Permission = keyof typeof permissions;

export const may = (standing: Standing, permission: Permission): boolean =>
  permissions[permission](standing);

export const mayFine = (standing: Standing, memberId: string) =>
  isAdmin(standing) || (may(standing, 'giveFines') && memberId !== standing.actor.id);

export const mayActFor = (standing: Standing, memberId: string) =>
  isAdmin(standing) || memberId === standing.actor.id;
