import type { RoundStatus } from '@benchpot/domain/contract/rounds';
import type { SplitMode } from '@benchpot/domain/rules/splits';
import type { Generated, Selectable } from 'kysely';
import type { MoneyTables } from './money';

/** The identity and audit columns that receipts, rounds and goals share with charges. */
export type SourceColumns = Pick<
  MoneyTables['charges'],
  'id' | 'seq' | 'teamId' | 'createdBy' | 'createdAt'
>;

export interface CostsTables {
  receipts: SourceColumns & {
    title: string;
    totalCents: number;
    /** Null when the kitty paid. */
    paidBy: string | null;
    paidOn: string;
    splitMode: SplitMode;
    isVoid: Generated<boolean>;
  };
  receiptParts: {
    id: Generated<number>;
    teamId: string;
    receiptId: string;
    memberId: string;
    weight: number;
    amountCents: number;
    /** Null for the payer's own part and for a part of zero. */
    chargeId: string | null;
  };
  receiptPhotos: { id: Generated<string>; teamId: string; receiptId: string; jpeg: Buffer };
  rounds: SourceColumns & {
    title: string;
    /** Null when the members owe different amounts. */
    amountCents: number | null;
    dueOn: string | null;
    status: Generated<RoundStatus>;
  };
}

export type ReceiptRow = Selectable<CostsTables['receipts']>;
export type ReceiptPartRow = Selectable<CostsTables['receiptParts']>;
export type RoundRow = Selectable<CostsTables['rounds']>;
