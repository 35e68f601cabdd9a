import type { Endpoint, InputOf } from '@benchpot/domain/contract/endpoint';
import type { CallOptions, createClient } from '../apiClient';
import type { Fixture } from './fixture';

export interface SampleRequest<E extends Endpoint = Endpoint> {
  input: InputOf<E>;
  file?: CallOptions['file'];
  /** Defaults to the fixture's admin. */
  caller?: ReturnType<typeof createClient>;
}

export interface Sample {
  endpoint: Endpoint;
  /** Creates whatever the request needs, so that it succeeds however often this is called. */
  prepareRequest: (fixture: Fixture) => SampleRequest | Promise<SampleRequest>;
}

export const defineRequest = <E extends Endpoint>(
  endpoint: E,
  prepareRequest: (
    fixture: Fixture,
  ) => SampleRequest<NoInfer<E>> | Promise<SampleRequest<NoInfer<E>>>,
): Sample => ({ endpoint, prepareRequest });

/** A request from the fixture's admin, without a file. */
export const defineInput = <E extends Endpoint>(
  endpoint: E,
  prepareInput: (fixture: Fixture) => InputOf<E> | Promise<InputOf<E>>,
): Sample => ({
  endpoint,
  prepareRequest: async fixture => ({ input: await prepareInput(fixture) }),
});

export const defineEmptyInputs = (...endpoints: Endpoint[]) =>
  endpoints.map(endpoint => defineInput(endpoint, () => ({})));
