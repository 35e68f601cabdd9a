import { paymentsContract } from '@benchpot/domain/contract/payments';
import type { Player } from '../apiClient';
import { submitCheckout } from '../standIns/payments';
import type { SeedStep } from './seedStep';

type PaymentScenario = (payer: Player, chargeIds: string[], admin: Player) => Promise<unknown>;

const createLink = (payer: Player, chargeIds: string[]) =>
  payer.call(paymentsContract.createLink, { chargeIds });

const claimTransfer = (payer: Player, chargeIds: string[]) =>
  payer.call(paymentsContract.claimTransfer, { chargeIds });

const payByLink: PaymentScenario = async (payer, chargeIds) => {
  const { url } = await createLink(payer, chargeIds);
  await submitCheckout(url, 'succeeded');
};

const failLink: PaymentScenario = async (payer, chargeIds) => {
  const { url } = await createLink(payer, chargeIds);
  await submitCheckout(url, 'failed');
};

const payByTransfer: PaymentScenario = async (payer, chargeIds, admin) => {
  const { id } = await claimTransfer(payer, chargeIds);
  await admin.call(paymentsContract.confirmTransfer, { paymentId: id });
};

const rejectTransfer: PaymentScenario = async (payer, chargeIds, admin) => {
  const { id } = await claimTransfer(payer, chargeIds);
  const reason = 'Nothing in the account yet. Did it go to the old IBAN?';
  await admin.call(paymentsContract.rejectTransfer, { paymentId: id, reason });
};

const createStep = (daysAgo: number, firstName: string, scenario: PaymentScenario): SeedStep => ({
  daysAgo,
  async run({ admin, getPlayer }) {
    const payer = getPlayer(firstName);
    const { charges } = await payer.call(paymentsContract.getOverview, {});
    const chargeIds = charges
      .filter(charge => charge.status === 'open' && charge.contest === null)
      .map(charge => charge.id);
    if (chargeIds.length > 0) await scenario(payer, chargeIds, admin);
  },
});

/** On which days, counted back from today, each player paid everything that was open. */
const LINK_PAYMENT_DAYS = {
  Daan: [112, 63, 19],
  Sam: [104, 58, 21],
  Jonas: [88, 41],
  Tariq: [96, 13],
  Rui: [71, 27],
  Emil: [83, 9],
  Finn: [77, 5],
  Noah: [66, 4],
  Otto: [91, 16],
  Pim: [54, 6],
  Gus: [48, 11],
  Hugo: [99, 7],
};

const TRANSFER_PAYMENT_DAYS = {
  Milan: [93, 33],
  Luca: [80, 24],
  Ben: [74, 8],
  Kees: [86, 37],
  Arno: [61, 4],
  Łukasz: [69, 12],
};

const createScheduleSteps = (schedule: Record<string, number[]>, scenario: PaymentScenario) =>
  Object.entries(schedule).flatMap(([firstName, days]) =>
    days.map(daysAgo => createStep(daysAgo, firstName, scenario)),
  );

export const createPaymentSeedSteps = (): SeedStep[] => [
  ...createScheduleSteps(LINK_PAYMENT_DAYS, payByLink),
  ...createScheduleSteps(TRANSFER_PAYMENT_DAYS, payByTransfer),
  createStep(22, 'Sam', failLink),
  createStep(10, 'Kees', rejectTransfer),
  createStep(2, 'Milan', claimTransfer),
  createStep(0, 'Luca', claimTransfer),
  createStep(0, 'Rui', createLink),
];
