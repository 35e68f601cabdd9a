import type { RouteTable } from '../routeTable';

export type AccountParams = {
  Account: undefined;
  ChangeName: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  ConfirmEmail: { token: string };
};

export const accountRoutes: RouteTable<AccountParams> = {
  Account: { path: 'account', load: () => import('../../screens/account/AccountScreen') },
  ChangeName: {
    path: 'account/name',
    load: () => import('../../screens/account/ChangeNameScreen'),
  },
  ChangeEmail: {
    path: 'account/email',
    load: () => import('../../screens/account/ChangeEmailScreen'),
  },
  ChangePassword: {
    path: 'account/password',
    load: () => import('../../screens/account/ChangePasswordScreen'),
  },
  DeleteAccount: {
    path: 'account/delete',
    load: () => import('../../screens/account/DeleteAccountScreen'),
  },
  ConfirmEmail: {
    path: 'confirm-email/:token',
    load: () => import('../../screens/account/ConfirmEmailScreen'),
  },
};
