import type { accountContract as account } from '@benchpot/domain/contract/account';
import type { EndpointReference } from '@benchpot/domain/contract/endpoint';
import type { goalsContract as goals } from '@benchpot/domain/contract/goals';
import type { kittyContract as kitty } from '@benchpot/domain/contract/kitty';
import type { noticesContract as notices } from '@benchpot/domain/contract/notices';
import type { paymentsContract as payments } from '@benchpot/domain/contract/payments';
import type { teamsContract as teams } from '@benchpot/domain/contract/teams';

interface StartEndpoints {
  getAccount: EndpointReference<typeof account.get>;
  resendConfirmation: EndpointReference<typeof account.resendConfirmation>;
  registerDevice: EndpointReference<typeof notices.registerDevice>;
  unregisterDevice: EndpointReference<typeof notices.unregisterDevice>;
  listTeams: EndpointReference<typeof teams.list>;
  listDeletedTeams: EndpointReference<typeof teams.listDeleted>;
  restoreTeam: EndpointReference<typeof teams.restore>;
  getTeam: EndpointReference<typeof teams.get>;
  getKitty: EndpointReference<typeof kitty.get>;
  listGoals: EndpointReference<typeof goals.list>;
  listPendingPayments: EndpointReference<typeof payments.listPending>;
  getUnreadCount: EndpointReference<typeof notices.getUnreadCount>;
}

/**
 * The endpoints that the app calls at startup. Importing only the contract's types keeps zod and
 * the schemas out of startup, and the compiler still checks each method and path against it.
 */
export const startEndpoints: StartEndpoints = {
  getAccount: { access: 'account', method: 'GET', path: '/api/account' },
  resendConfirmation: { access: 'account', method: 'POST', path: '/api/account/email/resend' },
  registerDevice: { access: 'account', method: 'PUT', path: '/api/device' },
  unregisterDevice: { access: 'account', method: 'DELETE', path: '/api/device' },
  listTeams: { access: 'account', method: 'GET', path: '/api/teams' },
  listDeletedTeams: { access: 'account', method: 'GET', path: '/api/deleted-teams' },
  restoreTeam: { access: 'account', method: 'POST', path: '/api/deleted-teams/:teamId/restore' },
  getTeam: { access: 'team', method: 'GET', path: '/api/teams/:teamId' },
  getKitty: { access: 'team', method: 'GET', path: '/api/teams/:teamId/kitty' },
  listGoals: { access: 'team', method: 'GET', path: '/api/teams/:teamId/goals' },
  listPendingPayments: {
    access: 'team',
    method: 'GET',
    path: '/api/teams/:teamId/pending-payments',
  },
  getUnreadCount: {
    access: 'team',
    method: 'GET',
    path: '/api/teams/:teamId/notices/unread-count',
  },
};
