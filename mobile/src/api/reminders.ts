import { remindersContract } from '@benchpot/domain/contract/reminders';
import { useWrite } from './writes';

export const useSendReminders = () => useWrite(remindersContract.send);
