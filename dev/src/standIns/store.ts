import type { PurchaseVerifier } from '@benchpot/backend/ports/purchaseVerifier';
import { premiumContract } from '@benchpot/domain/contract/premium';
import express, { Router } from 'express';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import type { Player } from '../apiClient';
import type { StandInContext } from './context';
import { standInPage } from './page';

const TERM_MS = 30 * 24 * 60 * 60 * 1000;

const outcomeForm = z.object({ outcome: z.enum(['succeeded', 'cancelled', 'failed']) });
type Outcome = z.infer<typeof outcomeForm>['outcome'];

const OUTCOME_LABELS: Record<Outcome, string> = {
  succeeded: 'Grant 30 days',
  cancelled: 'Cancel the purchase',
  failed: 'Fail purchases and verification',
};

interface Subscription {
  purchaseToken: string;
  teamId: string;
  expiresAt: Date;
}

function renderOutcomePage(currentOutcome: Outcome) {
  const buttons = Object.entries(OUTCOME_LABELS).map(([outcome, label]) => {
    const isCurrent = outcome === currentOutcome;
    return `<button name="outcome" value="${outcome}" aria-pressed="${isCurrent}"
      class="${isCurrent ? 'main' : ''}">${label}</button>`;
  });
  return standInPage(
    'App store',
    `<p>Choose what the store does when a team buys Premium.</p>
    <form method="post">${buttons.join('')}</form>`,
  );
}

/** An app store that keeps its subscriptions in memory. */
export function createStoreStandIn({ clock }: StandInContext) {
  const subscriptions = new Map<string, Subscription>();
  let outcome: Outcome = 'succeeded';

  function setOutcome(nextOutcome: Outcome) {
    outcome = nextOutcome;
  }

  function createSubscription(teamId: string) {
    const expiresAt = new Date(clock.now().getTime() + TERM_MS);
    const subscription = { purchaseToken: randomUUID(), teamId, expiresAt };
    subscriptions.set(subscription.purchaseToken, subscription);
    return subscription;
  }

  /** Buys a subscription for the admin's team and submits it, as the app does. */
  async function buyPremium(admin: Player) {
    const subscription = createSubscription(admin.teamId);
    await admin.call(premiumContract.submitPurchase, { purchaseToken: subscription.purchaseToken });
    return subscription;
  }

  function renewSubscription(subscription: Subscription) {
    subscription.expiresAt = new Date(subscription.expiresAt.getTime() + TERM_MS);
  }

  const adapter: PurchaseVerifier = {
    verify(purchaseToken) {
      if (outcome === 'failed') return Promise.reject(new Error('The store outcome is "failed".'));
      const subscription = subscriptions.get(purchaseToken);
      return Promise.resolve(
        subscription ? { purchaseId: purchaseToken, premiumUntil: subscription.expiresAt } : null,
      );
    },
  };

  const pages = Router()
    .get('/dev/store', (_request, response) => {
      response.send(renderOutcomePage(outcome));
    })
    .post('/dev/store', express.urlencoded(), (request, response) => {
      setOutcome(outcomeForm.parse(request.body).outcome);
      response.redirect(303, '/dev/store');
    })
    .get('/dev/store/subscriptions/:teamId', ({ params }, response) => {
      const subscription = [...subscriptions.values()].findLast(
        ({ teamId, expiresAt }) => teamId === params.teamId && expiresAt > clock.now(),
      );
      response.json(
        outcome === 'failed' ? { error: outcome } : { subscription: subscription ?? null },
      );
    })
    .post('/dev/store/subscriptions/:teamId', ({ params }, response) => {
      response.json(
        outcome === 'succeeded'
          ? { subscription: createSubscription(params.teamId) }
          : { error: outcome },
      );
    });

  return { adapter, pages, setOutcome, createSubscription, renewSubscription, buyPremium };
}
