import { Webhook } from 'standardwebhooks';

export const LINKS_PATH = '/dev/provider/links';

export const webhookSigner = new Webhook('stand-in webhook secret', { format: 'raw' });
