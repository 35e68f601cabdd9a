import type { Mail } from '../../ports/mailer';
import { defineQueue, HIGH_PRIORITY } from '../queue';

export const mailQueue = defineQueue<Mail>('send_mail', { priority: HIGH_PRIORITY });
