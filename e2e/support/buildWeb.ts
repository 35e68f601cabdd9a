import { devWebConfig } from '@benchpot/dev/webConfig';
import { build } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default async function buildWeb() {
  // Without these files, the server would compress the scripts again for every browser context.
  await build({ ...devWebConfig, plugins: [compression({ algorithms: ['gzip'] })] });
}
