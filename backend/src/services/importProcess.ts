// The entry point of the child process that `importParser.ts` starts.
import { Refusal } from '../refusals';
import { readStatement } from './bankStatements/readStatement';
import { readRoster } from './rosters/readRoster';

export type ImportRequest =
  | { kind: 'statement'; args: Parameters<typeof readStatement> }
  | { kind: 'roster'; args: Parameters<typeof readRoster> };

export type ImportResponse<Output = unknown> =
  | { output: Output }
  | { refusal: Pick<Refusal, 'status' | 'problem' | 'fields'> }
  | { error: unknown };

async function readFile({ kind, args }: ImportRequest): Promise<ImportResponse> {
  try {
    return { output: await (kind === 'statement' ? readStatement(...args) : readRoster(...args)) };
  } catch (error) {
    if (!(error instanceof Refusal)) return { error };
    const { status, problem, fields } = error;
    return { refusal: { status, problem, fields } };
  }
}

process.on('message', (request: ImportRequest) => {
  void readFile(request).then(response => process.send?.(response));
});
