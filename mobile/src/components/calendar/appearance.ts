import type { Answer, Presence } from '@benchpot/domain/rules/attendance';
import type { EventType } from '@benchpot/domain/rules/events';
import type { Colour } from '../../theme';

export const EVENT_TYPE_COLOURS: Record<EventType, Colour> = {
  match: 'orange',
  training: 'lime',
  social: 'purple',
  other: 'yellow',
};

export const ANSWER_COLOURS: Record<Answer, Colour> = { yes: 'green', no: 'red', maybe: 'yellow' };

export const PRESENCE_COLOURS: Record<Presence, Colour> = {
  present: 'green',
  late: 'yellow',
  absent: 'red',
};
