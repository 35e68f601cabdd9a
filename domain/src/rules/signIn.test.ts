import { expect, test } from 'vitest';
import { isAppPath } from './signIn';

test.each(['/', '/join/a-B_9', '/teams/1/fines?view=rules'])('accepts the app path %s', path => {
  expect(isAppPath(path)).toBe(true);
});

test.each([
  'https://example.org',
  '//example',
  '/\\example',
  '/%2Fexample',
  '/\n/example',
  'javascript:void(0)',
  'join/abc',
])('rejects %j as an app path', path => {
  expect(isAppPath(path)).toBe(false);
});
