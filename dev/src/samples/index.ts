import type { Endpoint } from '@benchpot/domain/contract/endpoint';
import { accountSamples } from './accounts';
import { calendarSamples } from './calendar';
import { costSamples } from './costs';
import type { Fixture } from './fixture';
import { importSamples } from './imports';
import { moneySamples } from './money';
import { paymentSamples } from './payments';
import { teamSamples } from './teams';

/** One valid request per endpoint, for the benchmark and for the tests that cover the whole contract. */
const samples = [
  ...accountSamples,
  ...teamSamples,
  ...moneySamples,
  ...paymentSamples,
  ...costSamples,
  ...calendarSamples,
  ...importSamples,
];

export async function prepareSampleRequest(endpoint: Endpoint, fixture: Fixture) {
  const sample = samples.find(candidate => candidate.endpoint === endpoint);
  if (!sample)
    throw new Error(`Add a sample for ${endpoint.method} ${endpoint.path} to dev/src/samples.`);
  const { caller = fixture.admin, ...request } = await sample.prepareRequest(fixture);
  return { caller, ...request };
}
