import { devWebConfig } from '@benchpot/dev/webConfig';
import { build } from 'vite';

export default async function buildWeb() {
  await build(devWebConfig);
}
