import type { ActivityAction } from '@benchpot/domain/rules/activity';
import type { ChargeKind, ChargeStatus } from '@benchpot/domain/rules/charges';
import type {
  CashKind,
  CreditCause,
  PaymentMethod,
  PaymentStatus,
} from '@benchpot/domain/rules/payments';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Timestamp } from './columns';

interface Line {
  id: Generated<string>;
  seq: Generated<number>;
  teamId: string;
  /** A member, or null for a job or a webhook. */
  createdBy: string | null;
  createdAt: Timestamp;
}

interface Charges extends Line {
  memberId: string;
  payeeId: string | null;
  kind: ChargeKind;
  sourceId: string | null;
  eventId: string | null;
  status: Generated<ChargeStatus>;
  amountCents: number;
  paidCents: Generated<number>;
  reason: string;
  times: Generated<number>;
  note: string | null;
  /** `reason` and `note` without case or accents. */
  searchText: GeneratedAlways<string>;
  contest: string | null;
  chargedOn: string;
  dueOn: string | null;
  overdueFrom: string | null;
  /** The reserved or pending payment that holds it. */
  heldBy: string | null;
  paidAt: Timestamp | null;
  /** Counts automatic reminders only. */
  reminderCount: Generated<number>;
  remindedOn: string | null;
  /** Null while the charge gets no automatic reminder. */
  nextReminderOn: GeneratedAlways<string | null>;
  /** The day on which the admins were last notified of `contest`. */
  adminsNotifiedOn: string | null;
}

interface Payments extends Line {
  memberId: string;
  payeeId: string | null;
  method: PaymentMethod;
  /** `reserved` holds the charges while the provider is asked for a link; no user sees it. */
  status: PaymentStatus | 'reserved';
  amountCents: number;
  donatedCents: Generated<number>;
  /** What it was meant to pay. Its allocations say what it did pay. */
  chargeIds: string[];
  paidOn: string;
  note: string | null;
  providerAccount: string | null;
  providerRef: string | null;
  url: string | null;
  expiresAt: Timestamp | null;
  closedAt: Timestamp | null;
  closedBy: string | null;
  reversedAt: Timestamp | null;
  reversedBy: string | null;
  /** Why it was rejected or reversed. */
  reason: string | null;
  /** The day on which the admins were last reminded of this pending transfer. */
  adminsNotifiedOn: string | null;
}

interface CreditEntries extends Line {
  memberId: string;
  cause: CreditCause;
  sourceId: string;
  subject: string;
  amountCents: number;
  bookedOn: string;
}

/** Every movement of the pot, signed. A reversal is a second line of the same kind. */
interface CashEntries extends Line {
  kind: CashKind;
  amountCents: number;
  title: string | null;
  bookedOn: string;
  memberId: string | null;
  /** The payment or receipt that made this line, and that alone can reverse it. */
  sourceId: string | null;
  reversed: Generated<boolean>;
  reversesId: string | null;
  reason: string | null;
}

interface Activities extends Line {
  action: ActivityAction;
  memberId: string | null;
  memberCount: Generated<number>;
  /** The charge, payment, cash-book line or receipt that it is about. */
  subjectId: string | null;
  subject: string | null;
  amountCents: number | null;
  previousCents: number | null;
  note: string | null;
}

export interface MoneyTables {
  charges: Charges;
  /** Read-only: triggers on `charges` maintain it. */
  chargeTotals: {
    teamId: string;
    memberId: string;
    kind: ChargeKind;
    unpaidCents: number;
    paidCents: number;
    unpaidCount: number;
    processingCount: number;
  };
  payments: Payments;
  allocations: {
    teamId: string;
    paymentId: string;
    chargeId: string;
    amountCents: number;
    /** Its payment was reversed, or its charge excused. */
    undone: Generated<boolean>;
  };
  creditEntries: CreditEntries;
  cashEntries: CashEntries;
  activities: Activities;
}

export type ChargeRow = Selectable<Charges>;
export type PaymentRow = Selectable<Payments>;
export type CashEntryRow = Selectable<CashEntries>;
