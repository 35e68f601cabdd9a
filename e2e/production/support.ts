import { createDeployment, type Deployment } from '@benchpot/dev/production/deployment';
import { test as base } from '../support/test';

export { expect } from '../support/test';

/** Tests against the production build in `dist/`. */
export const test = base.extend<{ deployment: Deployment }>({
  deployment: async ({}, use) => {
    const deployment = await createDeployment();
    await use(deployment);
    await deployment.stop();
  },
  appUrl: ({ deployment }, use) => use(deployment.url),
});
