import { invalid, Refusal } from '../refusals';
import type { World } from '../runtime';
import type { readStatement, Statement } from './bankStatements/readStatement';
import { createParserQueue } from './files/parserQueue';
import type { ImportRequest, ImportResponse } from './importProcess';
import type { readRoster, Roster } from './rosters/readRoster';

const PARSER_OPTIONS = {
  entryPoint: new URL('./importProcess.js', import.meta.url),
  timeoutMs: 15_000,
  heapLimitMegabytes: 256,
};

const parseFile = createParserQueue();

/** A large file takes seconds to read, so a child process does it, under time and heap limits. */
async function parseImport<Output>(world: World, request: ImportRequest) {
  const options = { ...PARSER_OPTIONS, execArgv: world.parserExecArgv };
  const response = (await parseFile(options, request)) as
    ImportResponse<Output> | { failure: 'killed' };
  if ('output' in response) return response.output;
  if ('failure' in response) throw invalid('tableTooComplex');
  if ('error' in response) throw response.error;
  const { status, problem, fields } = response.refusal;
  throw new Refusal(status, problem, fields);
}

export const parseStatementFile = (world: World, ...args: Parameters<typeof readStatement>) =>
  parseImport<Statement>(world, { kind: 'statement', args });

export const parseRosterFile = (world: World, ...args: Parameters<typeof readRoster>) =>
  parseImport<Roster>(world, { kind: 'roster', args });
