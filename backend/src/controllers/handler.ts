import type { Endpoint, OutputOf, ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import type { AccountScope, MemberScope, VisitorScope } from '../db/scope';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

interface ScopeByAccess {
  public: VisitorScope;
  account: AccountScope;
  team: MemberScope;
}

export type InTransaction<S> = <Result>(work: (scope: S) => Promise<Result>) => Promise<Result>;

/**
 * Returned by a use case that must call the outside world. Its transaction commits and frees the
 * team's lock, then `finish` runs, opening more transactions as it needs them.
 */
export class AfterCommit<S, Output> {
  constructor(readonly finish: (inTransaction: InTransaction<S>) => Promise<Output>) {}
}

type UseCaseResult<S, Output> = Output | AfterCommit<S, Output>;

type UseCase<S, Input, Output> = (
  scope: S,
  input: Input,
  file: () => UploadedFile,
) => UseCaseResult<S, Output> | Promise<UseCaseResult<S, Output>>;

export interface Handler {
  endpoint: Endpoint;
  run: UseCase<VisitorScope, unknown, unknown>;
}

/** Pairs an endpoint with its use case, which gets the scope that the endpoint's access grants. */
export const handle = <E extends Endpoint>(
  endpoint: E,
  run: UseCase<ScopeByAccess[E['access']], ParsedInputOf<E>, OutputOf<E>>,
) => ({ endpoint, run }) as unknown as Handler;
