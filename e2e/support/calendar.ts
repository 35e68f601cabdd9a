import type { Player } from '@benchpot/dev/apiClient';
import { buildCalendarFile } from '@benchpot/dev/calendarFiles';
import type { InputOf } from '@benchpot/domain/contract/endpoint';
import { eventsContract } from '@benchpot/domain/contract/events';
import type { Page } from '@playwright/test';
import { chooseFile } from './locators';

/** Creates a match on Saturday 9 March 2030, unless `overrides` says otherwise. */
export async function createMatch(
  admin: Player,
  overrides: Partial<InputOf<typeof eventsContract.create>> = {},
) {
  const match = await admin.call(eventsContract.create, {
    type: 'match',
    title: 'Away at Northside',
    startsAt: '2030-03-09T14:30',
    endsAt: '2030-03-09T16:15',
    ...overrides,
  });
  return match.id;
}

export const getRadio = (page: Page, groupName: string | RegExp, name: string | RegExp) =>
  page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name, exact: true });

export const uploadCalendar = (page: Page, ...events: string[][]) =>
  chooseFile(page, 'Choose a file', {
    name: 'league.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(buildCalendarFile(...events)),
  });
