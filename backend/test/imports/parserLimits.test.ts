import type { Player } from '@benchpot/dev/apiClient';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createCsv } from './files';
import { previewFile } from './support';

// Papa Parse allocates an error object for each stray quote, so this file exhausts the parser's heap.
const MANGLED_CSV = Buffer.from(`${'"a"b'.repeat(120)}\n`.repeat(20_000));

const server = useServer();
let admin: Player, refusal: unknown;

beforeAll(async () => {
  [admin] = await server.createTeam(['Ada']);
  refusal = await previewFile(admin, MANGLED_CSV).catch(error => error);
});

test("a file that exceeds the parser's heap limit is refused", () => {
  expect(refusal).toMatchObject({ code: 'tableTooComplex' });
});

test('the next file is read after the parser has been killed', async () => {
  const preview = await previewFile(admin, createCsv('Date;Name;Amount', '2024-01-02;Ada;5,00'));
  expect(preview.transactions).toMatchObject([{ amountCents: 500 }]);
});
