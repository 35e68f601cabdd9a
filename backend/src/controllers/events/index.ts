import { eventsContract } from '@benchpot/domain/contract/events';
import { handle } from '../handler';
import { cancelEvents, deleteEvents, restoreEvents } from './cancelEvents';
import { createEvents } from './createEvents';
import { editEvents } from './editEvents';
import { createFeedAddress, getFeedAddress, revokeFeedAddress } from './feedAddress';
import { getEvent, listEventOptions, listEvents } from './readEvents';

export const eventsHandlers = [
  handle(eventsContract.list, listEvents),
  handle(eventsContract.listOptions, listEventOptions),
  handle(eventsContract.get, (scope, { eventId }) => getEvent(scope, eventId)),
  handle(eventsContract.create, createEvents),
  handle(eventsContract.update, editEvents),
  handle(eventsContract.cancel, cancelEvents),
  handle(eventsContract.restore, restoreEvents),
  handle(eventsContract.delete, deleteEvents),
  handle(eventsContract.getFeed, getFeedAddress),
  handle(eventsContract.createFeed, createFeedAddress),
  handle(eventsContract.revokeFeed, revokeFeedAddress),
];
