import type { Player } from '@benchpot/dev/apiClient';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { beforeEach, describe, expect, test } from 'vitest';
import { assignDuty, createDutyType, createMatch, getDate } from '../duties/support';
import { useServer } from '../support/server';
import { collectPushes, registerDevice } from './support';

const server = useServer();
let ada: Player, ben: Player, deviceToken: string;

beforeEach(async () => {
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  deviceToken = await registerDevice(ben);
});

const ACTIONS_BY_CATEGORY = {
  events: () => createMatch(ada, 7),
  rounds: () =>
    ada.call(roundsContract.create, { title: 'Kit', amountCents: 6000, memberIds: [ben.memberId] }),
  async duties() {
    const dutyTypeId = await createDutyType(ada, 'Driving');
    await assignDuty(ada, { dutyTypeId, date: getDate(7) }, [ben.memberId]);
  },
};

describe.each(Object.entries(ACTIONS_BY_CATEGORY))('a notice about %s', (category, runAction) => {
  test('is pushed by default', async () => {
    await runAction();
    expect(await collectPushes(server, deviceToken)).toHaveLength(1);
  });

  test('is not pushed when its preference is off', async () => {
    await ben.call(noticesContract.updatePreferences, { [category]: false });
    await runAction();
    expect(await collectPushes(server, deviceToken)).toEqual([]);
  });
});
