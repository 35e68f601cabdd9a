import { dutiesContract, type Duty } from '@benchpot/domain/contract/duties';
import type { Sent } from './client';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useDutyTypes = () => useRead(dutiesContract.listTypes, {});

export const useCreateDutyType = () => useWrite(dutiesContract.createType);

export const useUpdateDutyType = () => useWrite(dutiesContract.updateType);

export const useDuties = (period: 'upcoming' | 'past') => useRead(dutiesContract.list, { period });

export const useEventDuties = (eventId: string) =>
  useRead(dutiesContract.listForEvent, { eventId });

export const useDutyTally = () => useRead(dutiesContract.getTally, {});

export type CandidatesKey = Sent<typeof dutiesContract.listCandidates>;

export const useDutyCandidates = (key: CandidatesKey) =>
  useRead(dutiesContract.listCandidates, key, { enabled: !!(key.eventId ?? key.date) });

export const useAssignDuty = () => useWrite(dutiesContract.assign);

export const useUnassignDuty = () => useWrite(dutiesContract.unassign);

/** The server has a default for each setting. */
export type PlanSettings = Sent<typeof dutiesContract.previewPlan>;

export const useDutyPlanPreview = (settings: PlanSettings) =>
  useRead(dutiesContract.previewPlan, settings, { keepPrevious: true });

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
