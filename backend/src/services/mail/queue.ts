import type { Mail } from '../../ports/mailer';
import { defineQueue } from '../queue';

export const mailQueue = defineQueue<Mail>('send_mail');
