import { notices as calendar } from './calendar';
import { notices as costs } from './costs';
import { notices as duties } from './duties';
import { notices as fines } from './fines';
import { notices as goals } from './goals';
import { notices as imports } from './imports';
import { notices as kitty } from './kitty';
import { notices as members } from './members';
import { notices as payments } from './payments';
import { notices as reminders } from './reminders';
import { notices as teams } from './teams';

export const notices = {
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
