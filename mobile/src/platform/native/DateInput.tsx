import { toDate, toDay } from '@benchpot/domain/rules/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Press } from '../../components/ui/Press';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { showFailure } from '../../feedback/toasts';
import { useDates, useLanguage } from '../../i18n/formats';
import { palette, sizes } from '../../theme';
import type { DateInputProps } from '../dateInput';

// A time is picked on a fixed date, so that a daylight-saving gap today cannot shift it.
const TIME_REFERENCE_DATE = '2001-01-15';

function getInitialDate({ mode, value, min, max }: DateInputProps) {
  if (mode === 'time') return toDate(`${TIME_REFERENCE_DATE}T${value || '12:00'}`);
  const day = value || toDay(new Date());
  if (min && day < min) return toDate(min);
  if (max && day > max) return toDate(max);
  return toDate(day);
}

/** Opens the system's dialog on Android, and the system's picker in a sheet on iOS. */
export function DateInput(props: DateInputProps) {
  const { mode, label, value, min, max, onChange } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = useDates();
  const [draftDate, setDraftDate] = useState<Date>();
  const pickerOptions = {
    mode,
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };

  function commitDate(date: Date) {
    setDraftDate(undefined);
    onChange(mode === 'time' ? format(date, 'HH:mm') : toDay(date));
  }

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setDraftDate(getInitialDate(props));
    DateTimePickerAndroid.open({
      ...pickerOptions,
      value: getInitialDate(props),
      is24Hour: true,
      onValueChange: (_event, date) => commitDate(date),
      onError: showFailure,
    });
  }

  const valueText = value && mode === 'date' ? dates.day(value, 'withYear') : value;
  return (
    <>
      <Press
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={styles.input}
      >
        <Text colour={value ? 'ink' : 'muted'}>{valueText || t('common.choose')}</Text>
      </Press>
      {draftDate && (
        <Sheet
          title={label}
          onClose={() => setDraftDate(undefined)}
          footer={<Button label={t('common.done')} onPress={() => commitDate(draftDate)} />}
        >
          <DateTimePicker
            {...pickerOptions}
            value={draftDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language}
            themeVariant="light"
            accentColor={palette.blue}
            onValueChange={(_event, date) => setDraftDate(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.touch, paddingHorizontal: 12, justifyContent: 'center' },
  picker: { alignSelf: 'center' },
});
