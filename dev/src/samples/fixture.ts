import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { dutiesContract } from '@benchpot/domain/contract/duties';
import { eventsContract } from '@benchpot/domain/contract/events';
import { finesContract } from '@benchpot/domain/contract/fines';
import { membersContract } from '@benchpot/domain/contract/members';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { addDays } from '@benchpot/domain/rules/days';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { joinTeam, signUp, type Player } from '../apiClient';
import type { Stack } from '../stack';

export const BANK_DETAILS = { accountHolder: 'Veterans', iban: 'NL91ABNA0417164300' };

export const createUniqueName = (prefix: string) => `${prefix} ${randomUUID().slice(0, 8)}`;

export function getFirst<Item>([first]: readonly Item[]): Item {
  if (first === undefined) throw new RangeError('Expected a list with at least one item.');
  return first;
}

export async function createPhotoFile() {
  const photo = sharp({ create: { width: 1500, height: 2000, channels: 3, background: 'white' } });
  return { name: 'photo.jpg', bytes: await photo.jpeg().toBuffer() };
}

/** Sets up the team of `admin` and `member`, and returns the factories that samples share. */
export async function createFixture(
  stack: Pick<Stack, 'runtime' | 'mailbox' | 'store'>,
  admin: Player,
  member: Player,
) {
  await admin.call(teamSettingsContract.setBankDetails, BANK_DETAILS);
  await admin.call(paymentsContract.connectProviderAccount, { account: 'acct_sample' });
  await stack.store.buyPremium(admin);
  const { today } = await admin.call(teamsContract.get, {});
  const getDate = (dayOffset: number) => addDays(today, dayOffset);
  const buildEvent = (dayOffset: number) => ({
    title: 'Home match',
    type: 'match' as const,
    startsAt: `${getDate(dayOffset)}T14:00`,
    endsAt: `${getDate(dayOffset)}T16:00`,
  });

  return {
    stack,
    admin,
    member,
    getDate,
    buildEvent,
    createAccount: () => signUp(admin.url, 'Robin'),
    createPlayer: async () => joinTeam(admin, await signUp(admin.url, 'Robin')),
    async createMember() {
      return (await admin.call(membersContract.add, { name: createUniqueName('Jonas') })).id;
    },
    async createCharge(memberId = admin.memberId) {
      const fine = { memberIds: [memberId], reason: 'Late', amountCents: 250 };
      return getFirst((await admin.call(finesContract.give, fine)).chargeIds);
    },
    async createRule() {
      const rule = { name: createUniqueName('Late'), defaultAmountCents: 250 };
      return (await admin.call(finesContract.addRule, rule)).id;
    },
    /** Overpays a new charge, which leaves the member with credit. */
    async createOverpayment(memberId = admin.memberId) {
      const chargeIds = [await this.createCharge(memberId)];
      const payment = { memberId, chargeIds, amountCents: 1000 };
      return (await admin.call(bookkeepingContract.recordPayment, payment)).id;
    },
    async createEvent(dayOffset = 3) {
      return (await admin.call(eventsContract.create, buildEvent(dayOffset))).id;
    },
    async createDutyType() {
      return (await admin.call(dutiesContract.createType, { name: createUniqueName('Duty') })).id;
    },
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
