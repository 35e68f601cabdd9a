import { toDate } from '@benchpot/domain/rules/days';
import { toSeasonStartDate } from '@benchpot/domain/rules/teams';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../i18n/formats';
import { Field, useField, type FieldProps } from '../form/Field';
import { Select } from '../form/SelectField';
import { Inline } from '../ui/Stack';

/** Returns "01", "02" and so on, up to `count`. */
const listTwoDigitNumbers = (count: number) =>
  Array.from({ length: count }, (_, index) => String(index + 1).padStart(2, '0'));

const getFirstDay = (month: string) => toSeasonStartDate(`${month}-01`);

const listDays = (month: string) => listTwoDigitNumbers(getDaysInMonth(toDate(getFirstDay(month))));

/** Holds `MM-DD`. It has no year, so the platform's date picker does not fit. */
export function SeasonStartField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  const dates = useDates();
  const { value, onChange, error } = useField(props.form, props.name);
  const [month = '01', day = '01'] = (value as string).split('-');

  function selectMonth(newMonth: string) {
    const days = listDays(newMonth);
    onChange(`${newMonth}-${days.includes(day) ? day : days.length}`);
  }

  return (
    <Field {...props} error={error}>
      <Inline>
        <View style={styles.day}>
          <Select
            label={t('teams.seasonDay')}
            options={listDays(month).map(option => ({ value: option, label: `${Number(option)}` }))}
            value={day}
            onChange={newDay => onChange(`${month}-${newDay}`)}
          />
        </View>
        <View style={styles.month}>
          <Select
            label={t('teams.seasonMonth')}
            options={listTwoDigitNumbers(12).map(option => ({
              value: option,
              label: dates.day(getFirstDay(option), 'month'),
            }))}
            value={month}
            onChange={selectMonth}
          />
        </View>
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({ day: { flex: 1 }, month: { flex: 2 } });
