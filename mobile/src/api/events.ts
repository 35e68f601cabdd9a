import { eventsContract } from '@benchpot/domain/contract/events';
import type { DayRange } from '@benchpot/domain/rules/days';
import type { Sent } from './client';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useEvents = (range: DayRange) => useRead(eventsContract.list, range);

export const useEvent = (eventId: string) => useRead(eventsContract.get, { eventId });

export const useEventOptions = (input: Sent<typeof eventsContract.listOptions>) =>
  useRead(eventsContract.listOptions, input);
export type EventOptionsRead = ReturnType<typeof useEventOptions>;

export const useCreateEvent = () => useWrite(eventsContract.create);
export const useUpdateEvent = () => useWrite(eventsContract.update);
export const useCancelEvent = () => useWrite(eventsContract.cancel);
export const useRestoreEvent = () => useWrite(eventsContract.restore);
export const useDeleteEvent = () => useWrite(eventsContract.delete);

export const useCalendarFeed = () => useRead(eventsContract.getFeed, {});
export const useCreateCalendarFeed = () => useWrite(eventsContract.createFeed);
export const useRevokeCalendarFeed = () => useWrite(eventsContract.revokeFeed);
