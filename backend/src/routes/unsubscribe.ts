import { Router, type RequestHandler } from 'express';
import { asSystem } from '../db/asSystem';
import { getCaller } from '../middleware/caller';
import type { Runtime } from '../runtime';
import {
  findSubscription,
  getUnsubscribePath,
  setSubscribed,
} from '../services/notices/unsubscribe';
import {
  renderInvalidLinkPage,
  renderUnsubscribePage,
  type UnsubscribeStep,
} from '../services/notices/unsubscribePage';

const ROUTE = getUnsubscribePath(':token');

const createStepHandler =
  (runtime: Runtime, step: UnsubscribeStep): RequestHandler<{ token: string }> =>
  async (request, response) => {
    const { token } = request.params;
    const subscription = await asSystem(runtime, scope => findSubscription(scope, token));
    if (!subscription) {
      response.status(404).send(renderInvalidLinkPage(getCaller(request).language));
      return;
    }
    if (step !== 'confirm') {
      await asSystem(runtime, scope => setSubscribed(scope, subscription, step === 'resubscribed'));
    }
    response.send(renderUnsubscribePage(subscription, step));
  };

/** One-click unsubscribe (RFC 8058). GET changes nothing, because mail scanners follow links. */
export const createUnsubscribeRouter = (runtime: Runtime) =>
  Router()
    .get(ROUTE, createStepHandler(runtime, 'confirm'))
    .post(ROUTE, createStepHandler(runtime, 'unsubscribed'))
    .post(`${ROUTE}/undo`, createStepHandler(runtime, 'resubscribed'));
