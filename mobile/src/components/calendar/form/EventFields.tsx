import type { EventInput } from '@benchpot/domain/contract/events';
import { EVENT_TYPES } from '@benchpot/domain/rules/events';
import { getTimePart } from '@benchpot/domain/rules/wallTime';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../form/ChoiceFields';
import { DateField } from '../../form/DateField';
import { Field, useField } from '../../form/Field';
import { TextField } from '../../form/TextField';
import type { WriteForm } from '../../form/useWriteForm';
import { Input } from '../../ui/Input';
import { EVENT_TYPE_COLOURS } from '../appearance';
import { ScheduleFields } from './ScheduleFields';
import { WallTimeField } from './WallTimeField';

function PlayersNeededField({ form }: { form: WriteForm<EventInput> }) {
  const { t } = useTranslation();
  const { value, onChange, error, ref } = useField(form, 'playersNeeded');
  const label = t('calendar.form.playersNeeded');
  return (
    <Field label={label} error={error}>
      <Input
        ref={ref}
        label={label}
        value={typeof value === 'number' ? String(value) : ''}
        onChangeText={text => onChange(Number(text.replace(/\D/g, '')) || null)}
        placeholder={t('common.optional')}
        inputMode="numeric"
        maxLength={3}
        invalid={!!error}
      />
    </Field>
  );
}

interface Props<Values extends EventInput> {
  form: WriteForm<Values>;
  repeatFields?: ReactNode;
}

/** The fields that creating and editing an event share. */
export function EventFields<Values extends EventInput>(props: Props<Values>) {
  // A form's type is invariant in its values. Only the fields of `EventInput` are used here.
  const form = props.form as unknown as WriteForm<EventInput>;
  const { t } = useTranslation();
  const [type, startsAt, meetTime, answerBy] = useWatch({
    control: form.control,
    name: ['type', 'startsAt', 'meetTime', 'answerBy'],
  });
  const createClearAction = (name: 'meetTime' | 'answerBy') => ({
    label: t('calendar.form.clear'),
    onPress: () => form.setValue(name, null, { shouldDirty: true, shouldValidate: true }),
  });
  return (
    <>
      <ChoiceField
        form={form}
        name="type"
        label={t('calendar.form.type')}
        options={EVENT_TYPES.map(value => ({
          value,
          label: t(`calendar.types.${value}`),
          colour: EVENT_TYPE_COLOURS[value],
        }))}
      />
      <TextField
        form={form}
        name="title"
        label={t('calendar.form.title')}
        placeholder={t(`calendar.form.titlePlaceholders.${type}`)}
      />
      <ScheduleFields form={form} />
      {props.repeatFields}
      <TextField
        form={form}
        name="location"
        label={t('calendar.form.location')}
        placeholder={t('calendar.form.locationPlaceholder')}
      />
      <DateField
        form={form}
        name="meetTime"
        mode="time"
        label={t('calendar.form.meetTime')}
        action={!!meetTime && createClearAction('meetTime')}
      />
      <PlayersNeededField form={form} />
      <WallTimeField
        form={form}
        name="answerBy"
        label={t('calendar.form.answerBy')}
        hint={t('calendar.form.answerByHint')}
        defaultTime={startsAt ? getTimePart(startsAt) : undefined}
        action={!!answerBy && createClearAction('answerBy')}
      />
      <TextField
        form={form}
        name="note"
        label={t('calendar.form.note')}
        placeholder={t('common.optional')}
        multiline
      />
    </>
  );
}
