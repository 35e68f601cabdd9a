export const INVITE_VALID_DAYS = 14;

export const getJoinPath = (token: string) => `/join/${token}`;

const TOKEN_IN_LINK = /\/join\/([\w-]+)/;
const BARE_TOKEN = /^[\w-]{32}$/;

/** Reads the token from an invite link, a message that contains one, or a bare token. */
export function parseInviteToken(text: string): string | null {
  const trimmedText = text.trim();
  if (BARE_TOKEN.test(trimmedText)) return trimmedText;
  return TOKEN_IN_LINK.exec(trimmedText)?.[1] ?? null;
}
