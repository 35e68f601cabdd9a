// An in-memory model of a team's money. It imports nothing from the server or the domain rules.

export interface ModelCharge {
  /** Empty until the runner copies it from the server, at the end of the action that added it. */
  id: string;
  memberId: string;
  kind: 'fine' | 'round' | 'contribution' | 'receipt_share' | 'owed_back';
  amountCents: number;
  chargedOn: string;
  isVoid: boolean;
  /** The member who paid the receipt, for a `receipt_share`. */
  payeeId?: string;
  /** The receipt, round, goal or direct payment that created the charge. */
  sourceId?: string;
  /** The part of a share that the kitty bore when it was voided or lowered. */
  coveredCents?: number;
}

export interface ModelPayment {
  id: string;
  memberId: string;
  method: 'cash' | 'transfer' | 'link' | 'credit' | 'direct';
  /** `abandoned` stands for failed, expired, cancelled and rejected. */
  status: 'pending' | 'abandoned' | 'succeeded' | 'reversed';
  amountCents: number;
  /** The charges that the payment is meant for, oldest first. */
  charges: ModelCharge[];
  allocations: Map<ModelCharge, number>;
  donatedCents: number;
}

export interface ModelCashEntry {
  id: string;
  kind: 'opening' | 'income' | 'spending' | 'payback';
  /** Negative when money leaves the pot. */
  amountCents: number;
  memberId?: string;
  /** Set when a receipt created the entry. Such an entry cannot be reversed by itself. */
  receiptId?: string;
}

export const sum = (values: Iterable<number>) => [...values].reduce((a, b) => a + b, 0);

const isEarned = (charge: ModelCharge) => ['fine', 'round', 'contribution'].includes(charge.kind);

export class MoneyModel {
  /** Oldest first. */
  readonly charges: ModelCharge[] = [];
  readonly payments: ModelPayment[] = [];
  /** A reversal deletes its entry. */
  readonly cashEntries = new Set<ModelCashEntry>();
  readonly removedMemberIds = new Set<string>();
  /** Only for members who joined, or were restored, after the start. */
  readonly joinDatesByMemberId = new Map<string, string>();
  /** The target of each merge, by the id of its source. */
  readonly mergeTargetIds = new Map<string, string>();
  /** There is at most one such member at a time. */
  memberIdWithoutAccount: string | undefined;
  /** Receipt costs that the kitty covers: credited to a member and charged to nobody. */
  coveredCents = 0;
  private readonly creditByMemberId = new Map<string, number>();

  constructor(
    readonly memberIds: string[],
    /** The team's date. An action that advances the server clock must update it. */
    public today: string,
  ) {}

  listActiveMemberIds = () => this.memberIds.filter(id => !this.removedMemberIds.has(id));

  listActiveAccountMemberIds = () =>
    this.listActiveMemberIds().filter(id => id !== this.memberIdWithoutAccount);

  getJoinDate = (memberId: string) => this.joinDatesByMemberId.get(memberId) ?? '';

  getPaidCents = (charge: ModelCharge) =>
    sum(this.payments.map(payment => payment.allocations.get(charge) ?? 0));

  getUnpaidCents = (charge: ModelCharge) =>
    charge.isVoid ? 0 : charge.amountCents - this.getPaidCents(charge);

  getCreditCents = (memberId: string) => this.creditByMemberId.get(memberId) ?? 0;

  getBalanceCents = (memberId: string) =>
    sum(this.charges.filter(charge => charge.memberId === memberId).map(this.getUnpaidCents));

  findPendingPayment = (charge: ModelCharge) =>
    this.payments.find(payment => payment.status === 'pending' && payment.charges.includes(charge));

  /** The unpaid charges that no pending payment holds, of `memberId` or of all members. */
  listOpenCharges = (memberId?: string) =>
    this.charges
      .filter(charge => !memberId || charge.memberId === memberId)
      .filter(charge => this.getUnpaidCents(charge) > 0 && !this.findPendingPayment(charge));

  listSucceededPayments = () => this.payments.filter(payment => payment.status === 'succeeded');

  addCharge(charge: Pick<ModelCharge, 'memberId' | 'kind' | 'amountCents'> & Partial<ModelCharge>) {
    this.charges.push({ id: '', chargedOn: this.today, isVoid: false, ...charge });
    this.charges.sort((a, b) => a.chargedOn.localeCompare(b.chargedOn));
  }

  /** A shortfall below zero becomes an `owed_back` charge with the given `sourceId`. */
  changeCredit(memberId: string, differenceCents: number, sourceId?: string) {
    const creditCents = this.getCreditCents(memberId) + differenceCents;
    this.creditByMemberId.set(memberId, Math.max(creditCents, 0));
    if (creditCents < 0)
      this.addCharge({ memberId, kind: 'owed_back', amountCents: -creditCents, sourceId });
  }

  /** Voids `charge` and turns what was paid on it into credit. */
  excuseCharge(charge: ModelCharge) {
    this.changeCredit(charge.memberId, this.getPaidCents(charge));
    for (const payment of this.payments) payment.allocations.delete(charge);
    charge.isVoid = true;
  }

  /** Moves everything of the member without an account to `targetId`. */
  mergeMember(sourceId: string, targetId: string) {
    for (const item of [...this.charges, ...this.payments, ...this.cashEntries]) {
      if (item.memberId === sourceId) item.memberId = targetId;
    }
    for (const charge of this.charges) {
      if (charge.payeeId === sourceId) charge.payeeId = targetId;
    }
    this.changeCredit(targetId, this.getCreditCents(sourceId));
    this.creditByMemberId.delete(sourceId);

    const hasJoinedEarlier = this.getJoinDate(sourceId) < this.getJoinDate(targetId);
    if (hasJoinedEarlier && !this.removedMemberIds.has(sourceId)) {
      this.joinDatesByMemberId.set(targetId, this.getJoinDate(sourceId));
    }
    this.memberIds.splice(this.memberIds.indexOf(sourceId), 1);
    this.removedMemberIds.delete(sourceId);
    this.mergeTargetIds.set(sourceId, targetId);
    this.memberIdWithoutAccount = undefined;
  }

  /** Adds a pending payment. */
  addPayment(fields: Pick<ModelPayment, 'id' | 'memberId' | 'method' | 'amountCents' | 'charges'>) {
    const payment: ModelPayment = {
      ...fields,
      status: 'pending',
      allocations: new Map(),
      donatedCents: 0,
    };
    this.payments.push(payment);
    return payment;
  }

  /** Allocates `payment`, and abandons any other pending payment that holds a charge it pays. */
  settlePayment(payment: ModelPayment, leftover: 'credit' | 'donation' = 'credit') {
    payment.status = 'succeeded';
    let remainingCents = payment.amountCents;
    for (const charge of payment.charges) {
      const allocatedCents = Math.min(remainingCents, this.getUnpaidCents(charge));
      if (allocatedCents === 0) continue;
      const otherPayment = this.findPendingPayment(charge);
      if (otherPayment) otherPayment.status = 'abandoned';
      payment.allocations.set(charge, allocatedCents);
      remainingCents -= allocatedCents;
    }
    if (leftover === 'donation') payment.donatedCents = remainingCents;
    else this.changeCredit(payment.memberId, remainingCents);
  }

  getTotals() {
    const potPayments = this.listSucceededPayments().filter(
      payment => payment.method !== 'credit' && payment.method !== 'direct',
    );
    return {
      collectedCents: sum(this.charges.filter(isEarned).map(this.getPaidCents)),
      outstandingCents: sum(this.charges.map(this.getUnpaidCents)),
      creditCents: sum(this.creditByMemberId.values()),
      potCents: sum([...potPayments, ...this.cashEntries].map(entry => entry.amountCents)),
    };
  }

  /** The right-hand side of the identity `pot + outstanding − credits`. It ignores who has paid. */
  getNetWorthCents() {
    const cashEntries = [...this.cashEntries].filter(entry => entry.kind !== 'payback');
    const earnedCharges = this.charges.filter(charge => isEarned(charge) && !charge.isVoid);
    return (
      sum([...cashEntries, ...earnedCharges].map(entry => entry.amountCents)) +
      sum(this.listSucceededPayments().map(payment => payment.donatedCents)) -
      this.coveredCents
    );
  }
}
