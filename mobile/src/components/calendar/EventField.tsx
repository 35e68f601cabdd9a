import type { EventOption } from '@benchpot/domain/contract/events';
import { addDays } from '@benchpot/domain/rules/days';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEventOptions } from '../../api/events';
import { describeFailure } from '../../feedback/toasts';
import { useTeam } from '../../stores/team';
import { Field, useField, type FieldProps } from '../form/Field';
import { Select } from '../form/SelectField';
import { useScheduleFormat } from './useScheduleFormat';

const PLANNING_DAYS_AHEAD = 365;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** Lists the coming events first, and up to `PLANNING_DAYS_AHEAD` days ahead. */
  plansAhead?: boolean;
  /** Called after the user picks an event, or with undefined for "No event". */
  onPick?: (event: EventOption | undefined) => void;
}

/** Picks a recent or coming event, if there is any. The form holds its id, or null. */
export function EventField<Values extends FieldValues>({
  plansAhead,
  onPick,
  ...props
}: Props<Values>) {
  const { t } = useTranslation();
  const { today } = useTeam();
  const { formatDay } = useScheduleFormat();
  const field = useField(props.form, props.name);
  const eventId = typeof field.value === 'string' ? field.value : undefined;
  const [initialEventId] = useState(eventId);
  const lastDay = plansAhead ? addDays(today, PLANNING_DAYS_AHEAD) : undefined;
  const { data, error } = useEventOptions(initialEventId, lastDay);
  if (data?.items.length === 0 && !eventId) return null;

  const events = data?.items ?? [];
  const todaysEvents = events.filter(event => event.startsOn === today);
  const pastEvents = events.filter(event => event.startsOn < today);
  const comingEvents = events.filter(event => event.startsOn > today).reverse();
  const orderedEvents = plansAhead
    ? [...todaysEvents, ...comingEvents, ...pastEvents]
    : [...todaysEvents, ...pastEvents, ...comingEvents];
  return (
    <Field
      {...props}
      error={field.error}
      hint={error && !data ? describeFailure(error) : props.hint}
    >
      <Select
        label={props.label}
        invalid={!!field.error}
        value={eventId ?? null}
        options={[
          { value: null, label: t('calendar.noEvent') },
          ...orderedEvents.map(event => ({
            value: event.id,
            label: `${formatDay(event.startsOn)} · ${event.title}`,
          })),
        ]}
        onChange={selectedId => {
          field.onChange(selectedId);
          onPick?.(events.find(event => event.id === selectedId));
        }}
      />
    </Field>
  );
}
