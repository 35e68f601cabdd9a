/** How long a magic link or a password reset, and its code, can be used. */
export const SIGN_IN_TOKEN_MINUTES = 10;

export const SIGN_IN_CODE_LENGTH = 8;

export const MIN_PASSWORD_LENGTH = 8;

/** True for an absolute path inside the app. It cannot contain a scheme or a host. */
export const isAppPath = (path: string) => /^\/(?!\/)[\w/?=&-]{0,300}$/.test(path);
