import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { eventsContract } from '@benchpot/domain/contract/events';
import type { Answer, Presence } from '@benchpot/domain/rules/attendance';
import { addDays } from '@benchpot/domain/rules/days';
import { getWeekStart } from '@benchpot/domain/rules/weeks';
import type { Demo, SeedStep } from './seedStep';

const PAST_WEEK_COUNT = 8;
const HOME_GROUND = 'Sportpark De Wieken';

/** One match a week. The one at index `PAST_WEEK_COUNT` is on the coming Saturday. */
const MATCHES = [
  ['Away at Harbour Rovers', 'Dockside Field'],
  ['Home to Red Star', HOME_GROUND],
  ['Away at Polder Boys', 'Polder Park'],
  ['Home to Athletic 35+', HOME_GROUND],
  ['Away at The Millers', 'Mill Lane'],
  ['Home to Dune United', HOME_GROUND],
  ['Away at Old Boys', 'College Ground'],
  ['Home to Eastgate', HOME_GROUND],
  ['Away at Northside', 'Riverside Park, pitch 2'],
  ['Home to Old Boys', HOME_GROUND],
  ['Away at Red Star', 'Star Road'],
  ['Home to Harbour Rovers', HOME_GROUND],
  ['Away at Athletic 35+', 'Olympia Park'],
  ['Home to Polder Boys', HOME_GROUND],
  ['Away at Dune United', 'The Dunes'],
  ['Home to The Millers', HOME_GROUND],
] as const;

const REGULARS = ['Emil', 'Jonas', 'Luca', 'Rui', 'Sam', 'Ben', 'Finn', 'Noah'];
const WEIGHTED_PRESENCES: Presence[] = [
  ...Array<Presence>(8).fill('present'),
  'late',
  'absent',
  'absent',
];

/** At the two latest events, everyone else answered Yes and was present. */
const RECENT_EXCEPTIONS: Record<string, [Answer | null, Presence]> = {
  'Jonas Kramer': ['yes', 'late'],
  'Rui Nunes': ['yes', 'late'],
  'Gus Whelan': ['yes', 'absent'],
  'Kees Mulder': ['no', 'absent'],
  'Arno Claes': ['no', 'absent'],
  'Hugo Marchand': [null, 'absent'],
};

/** The first Saturday after today. */
const getMatchDay = ({ getDate }: Demo) => addDays(getWeekStart(getDate(2)), 5);

async function listEvents({ admin, getDate }: Demo) {
  const { items } = await admin.call(eventsContract.list, { from: getDate(-90), to: getDate(60) });
  return items;
}

async function createSchedule(demo: Demo) {
  const { admin } = demo;
  const matchDay = getMatchDay(demo);
  const firstTrainingDay = addDays(matchDay, 3 - 7 * (PAST_WEEK_COUNT + 1));
  await admin.call(eventsContract.create, {
    title: 'Training',
    type: 'training',
    startsAt: `${firstTrainingDay}T20:00`,
    endsAt: `${firstTrainingDay}T21:30`,
    repeatWeeklyUntil: addDays(matchDay, 120),
  });
  for (const [index, [title, location]] of MATCHES.entries()) {
    const day = addDays(matchDay, 7 * (index - PAST_WEEK_COUNT));
    await admin.call(eventsContract.create, {
      title,
      location,
      type: 'match',
      startsAt: `${day}T14:30`,
      endsAt: `${day}T16:15`,
      meetTime: '13:30',
      playersNeeded: 11,
      note: location === HOME_GROUND ? null : 'We play in white. Cars leave from the clubhouse.',
    });
  }
  await admin.call(eventsContract.create, {
    title: 'Quiz night',
    type: 'social',
    location: 'Clubhouse',
    startsAt: `${addDays(matchDay, 6)}T19:30`,
    endsAt: `${addDays(matchDay, 7)}T00:30`,
    answerBy: `${addDays(matchDay, 4)}T20:00`,
  });
  await admin.call(eventsContract.create, {
    title: 'Weekend tournament',
    type: 'other',
    location: 'Texel',
    allDay: true,
    startsAt: `${addDays(matchDay, 55)}T00:00`,
    endsAt: `${addDays(matchDay, 57)}T00:00`,
  });
}

async function answerEvents(demo: Demo) {
  const events = await listEvents(demo);
  const findComingEvent = (title: string) =>
    events.find(event => event.title === title && event.startsOn >= demo.getDate(0));
  const match = findComingEvent('Away at Northside');
  const training = findComingEvent('Training');
  const quiz = findComingEvent('Quiz night');
  const cancelledMatch = findComingEvent('Home to Old Boys');
  if (!match || !training || !quiz || !cancelledMatch) throw new Error('A demo event is missing.');

  async function saveAnswers(eventId: string, answer: Answer, names: string[], reason?: string) {
    for (const name of names) {
      const { memberId } = demo.getPlayer(name);
      await demo.admin.call(attendanceContract.answer, { eventId, memberId, answer, reason });
    }
  }
  const todaysEvents = events.filter(event => event.startsOn === demo.getDate(0));
  for (const event of [...todaysEvents, match]) {
    await saveAnswers(event.id, 'yes', [...REGULARS, 'Daan', 'Otto', 'Pim']);
  }
  await saveAnswers(match.id, 'no', ['Kees']);
  await saveAnswers(match.id, 'maybe', ['Tariq'], 'on call');
  await saveAnswers(training.id, 'yes', REGULARS);
  await saveAnswers(quiz.id, 'yes', [...REGULARS, 'Daan', 'Tariq', 'Kees', 'Gus', 'Hugo', 'Arno']);
  await demo.admin.call(eventsContract.cancel, {
    eventId: cancelledMatch.id,
    reason: 'Pitch closed',
  });
}

async function createAbsences({ getPlayer, getDate }: Demo) {
  const { createAbsence } = attendanceContract;
  await getPlayer('Milan').call(createAbsence, {
    from: getDate(-2),
    to: getDate(12),
    reason: 'knee',
  });
  await getPlayer('Finn').call(createAbsence, {
    from: getDate(16),
    to: getDate(26),
    reason: 'holiday',
  });
}

async function takeRollCalls(demo: Demo) {
  const pastEvents = (await listEvents(demo)).filter(event => event.hasEnded);
  for (const event of pastEvents) {
    const eventId = event.id;
    const isRecent = pastEvents.slice(-2).includes(event);
    const entries = demo.players.map(({ memberId, name }) => {
      const [answer, presence] = RECENT_EXCEPTIONS[name] ?? (['yes', 'present'] as const);
      return {
        memberId,
        answer,
        presence: isRecent ? presence : demo.pickRandom(WEIGHTED_PRESENCES),
      };
    });
    await demo.admin.call(attendanceContract.saveRollCall, { eventId, entries });
    if (!isRecent) continue;
    for (const { memberId, answer } of entries)
      await demo.admin.call(attendanceContract.answer, { eventId, memberId, answer });
  }
}

export const createCalendarSeedSteps = (): SeedStep[] => [
  { daysAgo: 100, run: createSchedule },
  { daysAgo: 2, run: createAbsences },
  { daysAgo: 1, run: answerEvents },
  { daysAgo: 0, run: takeRollCalls },
];
