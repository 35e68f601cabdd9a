import type { Player } from '@benchpot/dev/apiClient';
import { membersContract } from '@benchpot/domain/contract/members';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { expect, onTestFinished, test } from 'vitest';
import { giveFine } from '../fines/support';
import { useServer } from '../support/server';

const server = useServer();

/** Resolves after the `ready` event, with an iterator over the later events. */
async function openEventStream(player: Player, url = server.url) {
  const response = await fetch(`${url}/api/live`, { headers: player.headers });
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .values();
  onTestFinished(async () => void (await events.return()));
  expect((await events.next()).value.event).toBe('ready');
  return events;
}

test('a write on one server reaches a stream on another', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const replica = await server.startReplica();
  const events = await openEventStream(ben, replica.url);
  await giveFine(ada, ben);
  expect((await events.next()).value.data).toBe(ben.teamId);
});

test("a stream carries no other team's changes", async () => {
  const [ada] = await server.createTeam(['Ada']);
  const [zoe] = await server.createTeam(['Zoe']);
  const events = await openEventStream(ada);
  await giveFine(zoe, zoe);
  await giveFine(ada, ada);
  expect((await events.next()).value.data).toBe(ada.teamId);
});

test("a removed member's stream ends on every server", async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const replica = await server.startReplica();
  const events = await openEventStream(ben, replica.url);
  await ada.call(membersContract.remove, { memberId: ben.memberId });
  // The removal itself is the last change that the stream reports.
  await events.next();
  expect((await events.next()).done).toBe(true);
});
