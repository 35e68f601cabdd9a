import type { Player } from '@benchpot/dev/apiClient';
import type { ScratchServer } from '@benchpot/dev/scratchServer';
import { finesContract } from '@benchpot/domain/contract/fines';
import {
  importsContract,
  type StatementLayout,
  type StatementPreview,
} from '@benchpot/domain/contract/imports';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { addDays, toDay } from '@benchpot/domain/rules/days';
import {
  buildConfirmation,
  suggestDecision,
  type Decision,
} from '@benchpot/domain/rules/statementReview';
import { readStatement } from '../../src/services/bankStatements/readStatement';
import { createCsv } from './files';

export const parseStatement = (
  content: Buffer | string,
  currency = 'EUR',
  layout?: StatementLayout,
) =>
  readStatement(Buffer.from(content), { currency, today: '2025-01-01' }, { chosenLayout: layout });

export const getPastDay = (daysAgo: number) => addDays(toDay(new Date()), -daysAgo);

export interface StatementRow {
  amount: string;
  daysAgo?: number;
  name?: string;
  account?: string;
  text?: string;
}

const createStatement = (...rows: StatementRow[]) =>
  createCsv(
    'Date;Name;Counterparty IBAN;Description;Amount',
    ...rows.map(({ daysAgo = 2, name = '', account = '', text = '', amount }) =>
      [getPastDay(daysAgo), name, account, text, amount].join(';'),
    ),
  );

export const previewFile = (admin: Player, bytes: Buffer, layout?: StatementLayout) =>
  admin.call(
    importsContract.previewStatement,
    { layout },
    { file: { name: 'statement.csv', bytes } },
  );

export const previewRows = (admin: Player, ...rows: StatementRow[]) =>
  previewFile(admin, createStatement(...rows));

/** Confirms the suggested decisions, each with `change` applied. */
export function confirmPreview(
  admin: Player,
  preview: StatementPreview,
  change: Partial<Decision> = {},
) {
  const confirmation = buildConfirmation(
    preview.transactions,
    transaction => ({ ...suggestDecision(transaction), ...change }),
    { income: 'Received', spending: 'Paid' },
  );
  return admin.call(importsContract.confirmStatement, {
    ...confirmation,
    cashBookVersion: preview.cashBookVersion,
  });
}

export const importRows = async (admin: Player, ...rows: StatementRow[]) =>
  confirmPreview(admin, await previewRows(admin, ...rows));

export const getKitty = (player: Player) => player.call(kittyContract.get, {});

export const getReference = async (player: Player) =>
  (await player.call(paymentsContract.getOverview, {})).reference;

export const giveFine = (admin: Player, { memberId }: Player, amountCents: number) =>
  admin.call(finesContract.give, { memberIds: [memberId], reason: 'Late', amountCents });

export async function createTestTeam(server: ScratchServer) {
  const [ada, ben] = await server.createTeam(['Ada Visser', 'Ben Müller']);
  return { ada, ben, reference: await getReference(ben) };
}
