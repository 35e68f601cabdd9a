import { AbortedTransactionError, CompiledQuery, sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { asSystem } from '../src/db/asSystem';
import { executePipelined } from '../src/db/pipelining';
import { useServer } from './support/server';

const UNIQUE_VIOLATION = '23505';

const server = useServer();

const runTransaction = work => asSystem(server.runtime, ({ db }) => work(db));
const insertWord = (db, word) =>
  executePipelined(db, CompiledQuery.raw('insert into words values ($1)', [word]));
const listWords = async (db = server.runtime.ownerDb) =>
  (await sql`select word from words`.execute(db)).rows;

beforeEach(async () => {
  await server.runtime.pool.query(
    'drop table if exists words; create table words (word text unique)',
  );
});

test('a pipelined statement returns while PostgreSQL is still running it', async () => {
  const lockHolder = await server.runtime.pool.connect();
  await lockHolder.query('begin; lock table words');
  await runTransaction(async db => {
    await insertWord(db, 'blocked');
    await lockHolder.query('commit');
  });
  lockHolder.release();
  expect(await listWords()).toEqual([{ word: 'blocked' }]);
});

test('a later statement sees the effect of a pipelined one', async () => {
  const words = await runTransaction(async db => {
    await insertWord(db, 'first');
    return listWords(db);
  });
  expect(words).toEqual([{ word: 'first' }]);
});

test('the next awaited statement throws the error of a pipelined one', async () => {
  const transaction = runTransaction(async db => {
    await insertWord(db, 'duplicate');
    await insertWord(db, 'duplicate');
    await listWords(db);
  });
  await expect(transaction).rejects.toMatchObject({ code: UNIQUE_VIOLATION });
});

test('a failed pipelined statement just before the commit rolls the transaction back', async () => {
  const transaction = runTransaction(async db => {
    await insertWord(db, 'duplicate');
    await insertWord(db, 'duplicate');
  });
  await expect(transaction).rejects.toMatchObject({ code: UNIQUE_VIOLATION });
  expect(await listWords()).toEqual([]);
});

test('a parameter that pg cannot serialise rolls the transaction back', async () => {
  const transaction = runTransaction(async db => {
    await insertWord(db, 'first');
    await insertWord(db, { unserialisable: 1n });
  });
  await expect(transaction).rejects.toThrow('BigInt');
  expect(await listWords()).toEqual([]);
});

test('a statement still works after pg failed to serialise its parameter', async () => {
  await expect(runTransaction(db => insertWord(db, { unserialisable: 1n }))).rejects.toThrow();
  await runTransaction(db => insertWord(db, 'first'));
  expect(await listWords()).toEqual([{ word: 'first' }]);
});

test('a transaction whose error was caught is not reported as committed', async () => {
  const transaction = runTransaction(db => Promise.allSettled([sql`select 1 / 0`.execute(db)]));
  await expect(transaction).rejects.toThrow(AbortedTransactionError);
});

test('a write waits for the outcome of its commit', async () => {
  await server.runtime.pool.query(
    'drop table words; create table words (word text unique initially deferred)',
  );
  const transaction = runTransaction(async db => {
    await insertWord(db, 'duplicate');
    await insertWord(db, 'duplicate');
  });
  await expect(transaction).rejects.toMatchObject({ code: UNIQUE_VIOLATION });
});

test('a connection lost with statements in flight fails the transaction', async () => {
  const transaction = runTransaction(async db => {
    await insertWord(db, 'first');
    await executePipelined(db, CompiledQuery.raw('select pg_terminate_backend(pg_backend_pid())'));
    await insertWord(db, 'second');
  });
  await expect(transaction).rejects.toThrow(/connection/i);
  expect(await listWords()).toEqual([]);
});

test('a read-only transaction returns its connection to the pool', async () => {
  const { ownerDb, pool } = server.runtime;
  await ownerDb.transaction().setAccessMode('read only').execute(listWords);
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
});
