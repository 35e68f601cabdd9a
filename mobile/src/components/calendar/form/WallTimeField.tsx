import type { EventInput } from '@benchpot/domain/contract/events';
import { getDayPart, getTimePart, joinWallTime } from '@benchpot/domain/rules/wallTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DatePicker } from '../../form/DateField';
import { Field, useField, type FieldProps } from '../../form/Field';
import { Inline } from '../../ui/Stack';
import { DEFAULT_START_TIME } from './formValues';

interface Props extends FieldProps<EventInput> {
  isDateOnly?: boolean;
  /** Used when a date is picked while the time is empty. */
  defaultTime?: string;
  onChange?: (wallTime: string) => void;
}

/** A date picker and a time picker for one wall time. The form holds null while both are empty. */
export function WallTimeField({
  isDateOnly,
  defaultTime = DEFAULT_START_TIME,
  onChange,
  ...props
}: Props) {
  const { t } = useTranslation();
  const field = useField(props.form, props.name);
  const wallTime = typeof field.value === 'string' ? field.value : '';
  const day = getDayPart(wallTime);
  const time = getTimePart(wallTime);
  const { label } = props;

  function setWallTime(nextDay: string, nextTime: string) {
    const nextWallTime = joinWallTime(nextDay, nextTime);
    field.onChange(nextDay || nextTime ? nextWallTime : null);
    onChange?.(nextWallTime);
  }

  return (
    <Field {...props} error={field.error}>
      <Inline gap={8} wrap>
        <View style={styles.date}>
          <DatePicker
            label={t('calendar.form.datePart', { label })}
            value={day}
            invalid={!!field.error}
            onChange={nextDay => setWallTime(nextDay ?? '', nextDay && !time ? defaultTime : time)}
          />
        </View>
        {!isDateOnly && (
          <View style={styles.time}>
            <DatePicker
              mode="time"
              label={t('calendar.form.timePart', { label })}
              value={time}
              invalid={!!field.error}
              onChange={nextTime => setWallTime(day, nextTime ?? '')}
            />
          </View>
        )}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 160 },
  time: { flexGrow: 1, flexBasis: 140 },
});
