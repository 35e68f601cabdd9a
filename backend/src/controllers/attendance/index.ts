import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { handle } from '../handler';
import { createAbsence, deleteAbsence, listAbsences } from './absences';
import { nudgeSilentMembers, saveAnswer } from './answers';
import { fineRollCallOffences, listRollCallOffences, saveRollCall } from './rollCall';
import { listRollCallRules, setRollCallRule } from './rollCallRules';
import { getAttendanceStatistics } from './statistics';

export const attendanceHandlers = [
  handle(attendanceContract.answer, saveAnswer),
  handle(attendanceContract.nudge, (scope, { eventId }) => nudgeSilentMembers(scope, eventId)),
  handle(attendanceContract.listAbsences, listAbsences),
  handle(attendanceContract.createAbsence, createAbsence),
  handle(attendanceContract.deleteAbsence, (scope, { absenceId }) =>
    deleteAbsence(scope, absenceId),
  ),
  handle(attendanceContract.saveRollCall, saveRollCall),
  handle(attendanceContract.listOffences, (scope, { eventId }) =>
    listRollCallOffences(scope, eventId),
  ),
  handle(attendanceContract.fineOffences, fineRollCallOffences),
  handle(attendanceContract.listRollCallRules, listRollCallRules),
  handle(attendanceContract.setRollCallRule, setRollCallRule),
  handle(attendanceContract.getStatistics, (scope, { day }) => getAttendanceStatistics(scope, day)),
];
