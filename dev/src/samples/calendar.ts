import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { dutiesContract } from '@benchpot/domain/contract/duties';
import { eventsContract } from '@benchpot/domain/contract/events';
import { createUniqueName, getFirst, type Fixture } from './fixture';
import { defineEmptyInputs, defineInput, defineRequest } from './sample';

const selectNewEvent = async (fixture: Fixture) => ({ eventId: await fixture.createEvent() });

const buildAbsence = ({ getDate }: Fixture) => ({ from: getDate(10), to: getDate(17) });

async function buildRollCall(fixture: Fixture) {
  const entries = [{ memberId: fixture.member.memberId, presence: 'late' as const }];
  return { eventId: await fixture.createEvent(-1), entries };
}

async function takeRollCall(fixture: Fixture) {
  const rollCall = await buildRollCall(fixture);
  await fixture.admin.call(attendanceContract.saveRollCall, rollCall);
  return { eventId: rollCall.eventId };
}

async function selectDutyAtNewEvent(fixture: Fixture) {
  const { items } = await fixture.admin.call(dutiesContract.listTypes, {});
  const dutyTypeId = items[0]?.id ?? (await fixture.createDutyType());
  return { dutyTypeId, eventId: await fixture.createEvent(), memberIds: [fixture.admin.memberId] };
}

async function assignDuty(fixture: Fixture) {
  const duty = await selectDutyAtNewEvent(fixture);
  await fixture.admin.call(dutiesContract.assign, duty);
  return duty;
}

export const calendarSamples = [
  ...defineEmptyInputs(
    eventsContract.listOptions,
    eventsContract.getFeed,
    eventsContract.createFeed,
    attendanceContract.listAbsences,
    attendanceContract.listRollCallRules,
    attendanceContract.getStatistics,
    dutiesContract.listTypes,
    dutiesContract.list,
    dutiesContract.getTally,
  ),
  defineInput(eventsContract.list, ({ getDate }) => ({ from: getDate(0), to: getDate(29) })),
  defineInput(eventsContract.create, fixture => fixture.buildEvent(3)),
  defineInput(eventsContract.get, selectNewEvent),
  defineInput(eventsContract.cancel, selectNewEvent),
  defineInput(eventsContract.delete, selectNewEvent),
  defineInput(eventsContract.update, async fixture => ({
    ...(await selectNewEvent(fixture)),
    ...fixture.buildEvent(4),
  })),
  defineInput(eventsContract.restore, async fixture => {
    const event = await selectNewEvent(fixture);
    await fixture.admin.call(eventsContract.cancel, event);
    return event;
  }),
  defineRequest(eventsContract.revokeFeed, ({ member }) => ({ caller: member, input: {} })),

  defineInput(attendanceContract.answer, async fixture => ({
    ...(await selectNewEvent(fixture)),
    answer: 'yes' as const,
    memberId: fixture.admin.memberId,
  })),
  defineInput(attendanceContract.nudge, selectNewEvent),
  defineInput(attendanceContract.createAbsence, fixture => ({
    ...buildAbsence(fixture),
    memberId: fixture.admin.memberId,
  })),
  defineInput(attendanceContract.deleteAbsence, async fixture => ({
    absenceId: (await fixture.admin.call(attendanceContract.createAbsence, buildAbsence(fixture)))
      .id,
  })),
  defineInput(attendanceContract.saveRollCall, buildRollCall),
  defineInput(attendanceContract.listOffences, takeRollCall),
  defineInput(attendanceContract.setRollCallRule, async fixture => ({
    offence: 'late' as const,
    ruleId: await fixture.createRule(),
  })),
  defineInput(attendanceContract.fineOffences, async fixture => {
    const offence = 'late' as const;
    await fixture.admin.call(attendanceContract.setRollCallRule, {
      offence,
      ruleId: await fixture.createRule(),
    });
    return {
      ...(await takeRollCall(fixture)),
      offences: [{ memberId: fixture.member.memberId, offence }],
    };
  }),

  defineInput(dutiesContract.createType, () => ({ name: createUniqueName('Duty') })),
  defineInput(dutiesContract.updateType, async fixture => ({
    dutyTypeId: await fixture.createDutyType(),
    assigneeCount: 2,
  })),
  defineInput(dutiesContract.listCandidates, selectDutyAtNewEvent),
  defineInput(dutiesContract.assign, selectDutyAtNewEvent),
  defineInput(dutiesContract.listForEvent, assignDuty),
  defineInput(dutiesContract.unassign, assignDuty),
  defineInput(dutiesContract.setDone, async fixture => {
    const { eventId } = await assignDuty(fixture);
    const { items } = await fixture.admin.call(dutiesContract.listForEvent, { eventId });
    return { assignmentId: getFirst(getFirst(items).assignments).id, done: true };
  }),
  defineInput(dutiesContract.previewPlan, async fixture => ({
    ...(await selectDutyAtNewEvent(fixture)),
    assigneeCount: 3,
  })),
  defineInput(dutiesContract.applyPlan, async fixture => {
    const { dutyTypeId, ...event } = await selectDutyAtNewEvent(fixture);
    return { dutyTypeId, events: [event] };
  }),
];
