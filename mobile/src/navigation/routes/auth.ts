import type { RouteTable } from '../routeTable';

export type SignInParams = {
  SignIn: undefined;
  SignUp: undefined;
  MagicCode: { email: string; displayName?: string };
  ForgotPassword: { email?: string } | undefined;
  ResetCode: { email: string };
};

export const signInRoutes: RouteTable<SignInParams> = {
  SignIn: { path: 'sign-in', load: () => import('../../screens/auth/SignInScreen') },
  SignUp: { path: 'sign-up', load: () => import('../../screens/auth/SignUpScreen') },
  MagicCode: { path: 'sign-in/code', load: () => import('../../screens/auth/MagicCodeScreen') },
  ForgotPassword: {
    path: 'forgot-password',
    load: () => import('../../screens/auth/ForgotPasswordScreen'),
  },
  ResetCode: {
    path: 'forgot-password/code',
    load: () => import('../../screens/auth/ResetCodeScreen'),
  },
};

export type MailLinkParams = {
  MagicLink: { token: string };
  ResetLink: { token: string };
};

export const mailLinkRoutes: RouteTable<MailLinkParams> = {
  MagicLink: {
    path: 'magic-link/:token',
    load: () => import('../../screens/auth/MagicLinkScreen'),
  },
  ResetLink: {
    path: 'reset-password/:token',
    load: () => import('../../screens/auth/ResetLinkScreen'),
  },
};
