import { seedDemo } from '@benchpot/dev/demo/index';
import { startScratchServer } from '@benchpot/dev/scratchServer';
import { getPathParams } from '../../../e2e/support/pathParams';

const server = await startScratchServer();
const demo = await seedDemo(server);
const [premiumAdmin] = await server.createTeam(['Ada', 'Ben']);
await server.store.buyPremium(premiumAdmin);
process.send({
  premiumAdmin,
  url: server.url,
  demoAdmin: demo.admin,
  pathParams: await getPathParams(demo),
});
process.once('disconnect', () => server.stop());
