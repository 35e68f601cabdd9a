import * as z from 'zod';
import { accountEndpoint, publicEndpoint } from './endpoint';
import { email, id, nothing, personName } from './fields';

export const newPassword = z.string().min(8).max(200);

const session = z.object({ token: z.string(), userId: id });
export type Session = z.infer<typeof session>;

export const authContract = {
  signUp: publicEndpoint({
    summary: 'Create an account and sign in',
    method: 'POST',
    path: '/auth/sign-up',
    rateLimit: 'mail',
    input: z.object({ email, password: newPassword, displayName: personName }),
    output: session,
    errors: ['emailTaken'],
  }),
  signIn: publicEndpoint({
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/auth/sign-in',
    rateLimit: 'guess',
    input: z.object({ email, password: z.string().min(1).max(200) }),
    output: session,
    errors: ['wrongPassword'],
  }),
  signOut: accountEndpoint({
    summary: 'End this session',
    method: 'POST',
    path: '/auth/sign-out',
    input: nothing,
    output: nothing,
  }),
};
