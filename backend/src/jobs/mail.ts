import { mailQueue } from '../services/mail/queue';
import { onQueue } from './job';

export const mailJobs = [onQueue(mailQueue, ({ mailer }, mail) => mailer.send(mail))];
