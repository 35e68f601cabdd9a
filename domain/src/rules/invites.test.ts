import { expect, test } from 'vitest';
import { parseInviteToken } from './invites';

const TOKEN = 'abcDEF123_-abcDEF123_-abcDEF123_';

test.each([
  `https://benchpot.example/join/${TOKEN}`,
  `benchpot://join/${TOKEN}`,
  `https://benchpot.example/join/${TOKEN}?utm_source=chat`,
  `Join Veterans on Benchpot: https://benchpot.example/join/${TOKEN}. See you!`,
  `  ${TOKEN}\n`,
])('parseInviteToken reads the token from %j', text => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

test.each(['', 'Veterans', 'https://benchpot.example/join/'])(
  'parseInviteToken returns null for %j',
  text => {
    expect(parseInviteToken(text)).toBeNull();
  },
);
