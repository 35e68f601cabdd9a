import { dutiesContract, type Duty, type DutyKey } from '@benchpot/domain/contract/duties';
import type { Sent } from './client';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useDutyTypes = ({ enabled = true } = {}) =>
  useRead(dutiesContract.listTypes, {}, { enabled });

export const useCreateDutyType = () => useWrite(dutiesContract.createType);

export const useUpdateDutyType = () => useWrite(dutiesContract.updateType);

export const useDuties = (period: 'upcoming' | 'past') => useRead(dutiesContract.list, { period });

export const useEventDuties = (eventId: string) =>
  useRead(dutiesContract.listForEvent, { eventId });

export const useDutyTally = () => useRead(dutiesContract.getTally, {});

export const useDutyCandidates = (key: DutyKey) =>
  useRead(dutiesContract.listCandidates, key, { enabled: !!(key.eventId ?? key.date) });

export const useAssignDuty = () => useWrite(dutiesContract.assign);

export const useUnassignDuty = () => useWrite(dutiesContract.unassign);

export const useDutyPlanPreview = (input: Sent<typeof dutiesContract.previewPlan>) =>
  useRead(dutiesContract.previewPlan, input, { keepPrevious: true });

export const useApplyDutyPlan = () => useWrite(dutiesContract.applyPlan);

export const useSetDutyDone = () =>
  useWrite(dutiesContract.setDone, {
    optimistic({ assignmentId, done }, patch) {
      const updateDuty = (duty: Duty) => ({
        ...duty,
        assignments: duty.assignments.map(assignment =>
          assignment.id === assignmentId ? { ...assignment, done } : assignment,
        ),
      });
      patch(dutiesContract.list, ({ items }) => ({ items: items.map(updateDuty) }));
      patch(dutiesContract.listForEvent, ({ isEventCancelled, items }) => ({
        isEventCancelled,
        items: items.map(updateDuty),
      }));
    },
  });
