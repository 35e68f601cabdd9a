import { startScratchServer } from '@benchpot/dev/scratchServer';

const server = await startScratchServer();
process.send({ url: server.url });
process.once('disconnect', () => server.stop());
