import type { EventOption } from '@benchpot/domain/contract/events';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EventOptionsRead } from '../../api/events';
import { describeFailure } from '../../feedback/toasts';
import { useTeam } from '../../stores/team';
import { Field, useField, type FieldProps } from '../form/Field';
import { Select } from '../form/SelectField';
import { useScheduleFormat } from './useScheduleFormat';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  eventOptions: EventOptionsRead;
  listsComingEventsFirst?: boolean;
  /** Called after the user picks an event, or with undefined for "No event". */
  onPick?: (event: EventOption | undefined) => void;
}

/** Picks a recent or coming event, if there is any. The form holds its id, or null. */
export function EventField<Values extends FieldValues>({
  eventOptions: { data, error },
  listsComingEventsFirst,
  onPick,
  ...props
}: Props<Values>) {
  const { t } = useTranslation();
  const { today } = useTeam();
  const { formatDay } = useScheduleFormat();
  const field = useField(props.form, props.name);
  const eventId = typeof field.value === 'string' ? field.value : undefined;
  if (data?.items.length === 0 && !eventId) return null;

  const events = data?.items ?? [];
  const todaysEvents = events.filter(event => event.startsOn === today);
  const pastEvents = events.filter(event => event.startsOn < today);
  const comingEvents = events.filter(event => event.startsOn > today).reverse();
  const orderedEvents = listsComingEventsFirst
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
