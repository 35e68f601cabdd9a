import { authContract } from '@benchpot/domain/contract/auth';
import { fixturesContract } from '@benchpot/domain/contract/fixtures';
import { importsContract } from '@benchpot/domain/contract/imports';
import { randomUUID } from 'node:crypto';
import { createClient, PASSWORD } from '../apiClient';
import { createUniqueName, type Fixture } from './fixture';
import { defineInput, defineRequest } from './sample';

function createCalendarFile({ getDate }: Fixture) {
  const lines = [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    `UID:${randomUUID()}`,
    `SUMMARY:${createUniqueName('Away match')}`,
    `DTSTART:${getDate(40).replaceAll('-', '')}T130000Z`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return { name: 'league.ics', bytes: lines.join('\r\n') };
}

export function createStatementFile({ getDate, member }: Fixture, lineCount: number) {
  const lines = Array.from(
    { length: lineCount },
    (_, index) =>
      `${getDate(-(index % 300))},${member.name},${1 + (index % 40)}.37,${randomUUID()}`,
  );
  return { name: 'bank.csv', bytes: ['Date,Name,Amount,Description', ...lines].join('\n') };
}

/** Previews a new statement, and returns the input that records each line as a payment. */
export async function prepareStatementImport(fixture: Fixture, lineCount: number) {
  const file = createStatementFile(fixture, lineCount);
  const preview = await fixture.admin.call(importsContract.previewStatement, {}, { file });
  const lines = preview.transactions.map(({ id, date, amountCents }) => ({
    id,
    date,
    amountCents,
    kind: 'payment' as const,
    memberId: fixture.member.memberId,
  }));
  return { lines, cashBookVersion: preview.cashBookVersion, table: preview.table ?? undefined };
}

export const importSamples = [
  defineRequest(fixturesContract.preview, fixture => ({
    input: {},
    file: createCalendarFile(fixture),
  })),
  defineInput(fixturesContract.import, fixture =>
    fixture.admin.call(fixturesContract.preview, {}, { file: createCalendarFile(fixture) }),
  ),
  defineRequest(importsContract.previewStatement, fixture => ({
    input: {},
    file: createStatementFile(fixture, 20),
  })),
  defineInput(importsContract.confirmStatement, fixture => prepareStatementImport(fixture, 20)),
  defineRequest(importsContract.previewRoster, () => ({
    input: {},
    file: { name: 'roster.csv', bytes: 'Name,Owes\nAna Lima,12.50\nBo Berg,' },
  })),
  // Each request gets a new session, because this endpoint is rate-limited per session.
  defineRequest(importsContract.confirmRoster, async ({ admin }) => {
    const { token } = await admin.call(authContract.signIn, {
      email: admin.email,
      password: PASSWORD,
    });
    return {
      caller: createClient(admin.url, { token, teamId: admin.teamId }),
      input: { members: [{ name: createUniqueName('Ana'), owesCents: 1250 }] },
    };
  }),
];
