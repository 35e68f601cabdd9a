import type { EventInput } from '@benchpot/domain/contract/events';
import {
  addWallMinutes,
  countWallMinutes,
  getDayPart,
  getTimePart,
  isWallTime,
  joinWallTime,
} from '@benchpot/domain/rules/wallTime';
import { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../form/ChoiceFields';
import type { WriteForm } from '../../form/useWriteForm';
import { RowGroup } from '../../ui/ListRow';
import { TimeZoneHint } from '../TimeZoneHint';
import { WallTimeField } from './WallTimeField';

export function ScheduleFields({ form }: { form: WriteForm<EventInput> }) {
  const { t } = useTranslation();
  const isAllDay = useWatch({ control: form.control, name: 'allDay' });
  const { isSubmitted } = useFormState({ control: form.control });
  // A browser's date input passes through incomplete values while the user types.
  const lastValidStart = useRef(form.getValues('startsAt'));

  /** Moves the end, the meeting time and the answer-by time as far as the start moved. */
  function shiftDependentTimes(start: string) {
    if (!isWallTime(start)) return;
    const previousStart = lastValidStart.current;
    lastValidStart.current = start;
    const shift = (wallTime: string) =>
      addWallMinutes(wallTime, countWallMinutes(previousStart, start));
    const { endsAt, meetTime, answerBy } = form.getValues();
    const meeting = joinWallTime(getDayPart(previousStart), meetTime ?? '');
    if (isWallTime(endsAt)) form.setValue('endsAt', shift(endsAt));
    if (isWallTime(meeting)) form.setValue('meetTime', getTimePart(shift(meeting)));
    if (answerBy && isWallTime(answerBy)) form.setValue('answerBy', shift(answerBy));
    if (isSubmitted) void form.trigger();
  }

  return (
    <>
      <WallTimeField
        form={form}
        name="startsAt"
        label={t('calendar.form.start')}
        isDateOnly={isAllDay}
        onChange={shiftDependentTimes}
      />
      <WallTimeField
        form={form}
        name="endsAt"
        label={t('calendar.form.end')}
        isDateOnly={isAllDay}
      />
      <TimeZoneHint />
      <RowGroup>
        <SwitchField form={form} name="allDay" label={t('calendar.allDay')} />
      </RowGroup>
    </>
  );
}
