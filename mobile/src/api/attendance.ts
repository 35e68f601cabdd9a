import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { eventsContract, type ListedEvent } from '@benchpot/domain/contract/events';
import { replaceAnswer } from '@benchpot/domain/rules/attendance';
import { useTeam } from '../stores/team';
import { useRead } from './reads';
import { useWrite } from './writes';

export function useSaveAnswer() {
  const { myMemberId } = useTeam();
  return useWrite(attendanceContract.answer, {
    optimistic({ eventId, answer, reason = null, memberId = myMemberId }, patch) {
      const isMine = memberId === myMemberId;
      const updateListedEvent = (event: ListedEvent) => {
        if (event.id !== eventId || !isMine) return event;
        const counts = replaceAnswer(event.counts, event.myAnswer, answer);
        return { ...event, counts, myAnswer: answer };
      };
      patch(eventsContract.list, list => ({
        ...list,
        items: list.items.map(updateListedEvent),
        next: list.next && updateListedEvent(list.next),
      }));
      patch(eventsContract.get, event => {
        const previous = event.participants.find(participant => participant.memberId === memberId);
        if (event.id !== eventId || !previous) return event;
        return {
          ...event,
          counts: replaceAnswer(event.counts, previous.answer, answer),
          myAnswer: isMine ? answer : event.myAnswer,
          participants: event.participants.map(participant =>
            participant === previous ? { ...participant, answer, reason } : participant,
          ),
        };
      });
    },
  });
}

export const useNudge = () => useWrite(attendanceContract.nudge);

export const useAbsences = () => useRead(attendanceContract.listAbsences, {});
export const useCreateAbsence = () => useWrite(attendanceContract.createAbsence);
export const useDeleteAbsence = () => useWrite(attendanceContract.deleteAbsence);

export const useSaveRollCall = () => useWrite(attendanceContract.saveRollCall);
export const useOffences = (eventId: string) =>
  useRead(attendanceContract.listOffences, { eventId });
export const useFineOffences = () => useWrite(attendanceContract.fineOffences);
export const useRollCallRules = () => useRead(attendanceContract.listRollCallRules, {});
export const useSetRollCallRule = () => useWrite(attendanceContract.setRollCallRule);

/** Of the season that contains `day`; without it, of the current season. */
export const useAttendanceStatistics = (day?: string) =>
  useRead(attendanceContract.getStatistics, { day });
