import { errors as accounts } from './accounts';
import { errors as calendar } from './calendar';
import { errors as costs } from './costs';
import { errors as duties } from './duties';
import { errors as fines } from './fines';
import { errors as general } from './general';
import { errors as goals } from './goals';
import { errors as imports } from './imports';
import { errors as kitty } from './kitty';
import { errors as members } from './members';
import { errors as money } from './money';
import { errors as payments } from './payments';
import { errors as reminders } from './reminders';
import { errors as teams } from './teams';

export const errors = {
  ...general,
  ...money,
  ...accounts,
  ...teams,
  ...members,
  ...kitty,
  ...payments,
  ...fines,
  ...costs,
  ...goals,
  ...calendar,
  ...duties,
  ...reminders,
  ...imports,
};
