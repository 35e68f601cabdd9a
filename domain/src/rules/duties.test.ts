import { describe, expect, test } from 'vitest';
import { pickCandidates, planDuties, rankCandidates, type DutyMember } from './duties';

const NO_CONSTRAINTS = { declinedMemberIds: [], busyMemberIds: [] };

const buildMember = (name: string, overrides: Partial<DutyMember> = {}): DutyMember => ({
  memberId: name,
  name,
  seq: 0,
  turnCount: 0,
  lastTurnOn: null,
  ...overrides,
});

const suggestMemberIds = (members: DutyMember[], count: number, constraints = {}) =>
  pickCandidates(rankCandidates(members, { ...NO_CONSTRAINTS, ...constraints }), count).map(
    candidate => candidate.memberId,
  );

describe('a fair suggestion', () => {
  test('picks the member with the fewest turns', () => {
    const members = [
      buildMember('Ada', { turnCount: 3, lastTurnOn: '2030-01-01' }),
      buildMember('Ben', { turnCount: 1, lastTurnOn: '2030-02-01' }),
    ];
    expect(suggestMemberIds(members, 1)).toEqual(['Ben']);
  });

  test('breaks a tie by the longest wait', () => {
    const members = [
      buildMember('Ada', { turnCount: 1, lastTurnOn: '2030-02-01' }),
      buildMember('Ben', { turnCount: 1, lastTurnOn: '2030-01-01' }),
    ];
    expect(suggestMemberIds(members, 1)).toEqual(['Ben']);
  });

  test('treats no turn at all as the longest wait', () => {
    const members = [buildMember('Ada', { lastTurnOn: '2001-01-01' }), buildMember('Ben')];
    expect(suggestMemberIds(members, 1)).toEqual(['Ben']);
  });

  test('breaks a remaining tie by name, ignoring case and accents', () => {
    const members = [buildMember('Finn'), buildMember('émil'), buildMember('Daan')];
    expect(suggestMemberIds(members, 3)).toEqual(['Daan', 'émil', 'Finn']);
  });

  test('leaves out a member who declined, even if too few remain', () => {
    const members = [buildMember('Ada'), buildMember('Ben')];
    expect(suggestMemberIds(members, 2, { declinedMemberIds: ['Ada'] })).toEqual(['Ben']);
  });

  test('picks a busy member only after every free one', () => {
    const members = [buildMember('Ada'), buildMember('Ben', { turnCount: 5 })];
    expect(suggestMemberIds(members, 2, { busyMemberIds: ['Ada'] })).toEqual(['Ben', 'Ada']);
  });
});

describe('planDuties', () => {
  const members = [buildMember('Ada'), buildMember('Ben'), buildMember('Cem')];
  const buildOccasion = (date: string, assignedMemberIds: string[] = []) => ({
    ...NO_CONSTRAINTS,
    date,
    assigneeCount: 2,
    assignedMemberIds,
  });

  test('counts each suggestion for the later occasions', () => {
    const plan = planDuties(members, [buildOccasion('2030-01-01'), buildOccasion('2030-01-08')]);
    expect(plan.map(occasion => occasion.suggestedMemberIds)).toEqual([
      ['Ada', 'Ben'],
      ['Cem', 'Ada'],
    ]);
  });

  test('suggests only the missing members of a partly filled occasion', () => {
    const plan = planDuties(members, [buildOccasion('2030-01-01', ['Ada'])]);
    expect(plan).toMatchObject([{ suggestedMemberIds: ['Ben'] }]);
  });
});
