import type { RouteTable } from '../routeTable';

export type SignInParams = {
  SignIn: undefined;
  SignUp: undefined;
};

export const signInRoutes: RouteTable<SignInParams> = {
  SignIn: { path: 'sign-in', load: () => import('../../screens/auth/SignInScreen') },
};

export type MailLinkParams = Record<never, never>;

export const mailLinkRoutes: RouteTable<MailLinkParams> = {};
