import type { EventInput } from '@benchpot/domain/contract/events';
import { seasonOf } from '@benchpot/domain/rules/days';
import { countOccurrences } from '@benchpot/domain/rules/events';
import { getDayPart, isWallTime } from '@benchpot/domain/rules/wallTime';
import { useTranslation } from 'react-i18next';
import { useCreateEvent } from '../../../api/events';
import { showSuccess } from '../../../feedback/toasts';
import { useNavigator } from '../../../navigation/hooks';
import { useTeam } from '../../../stores/team';
import { useIsCramped } from '../../../theme/layout';
import { ChoiceField } from '../../form/ChoiceFields';
import { DateField } from '../../form/DateField';
import { FormFooter } from '../../form/FormFooter';
import { useWriteForm } from '../../form/useWriteForm';
import { Screen } from '../../ui/Screen';
import { EventFields } from './EventFields';

interface Props {
  title: string;
  initialValues: EventInput;
}

export function CreateEventForm({ title, initialValues }: Props) {
  const { t } = useTranslation();
  const { seasonStart } = useTeam();
  const navigator = useNavigator();
  const isCramped = useIsCramped();
  const form = useWriteForm(useCreateEvent(), {
    defaultValues: {
      ...initialValues,
      repeatIntervalWeeks: null,
      repeatWeeklyUntil: seasonOf(getDayPart(initialValues.startsAt), seasonStart).to,
    },
    // An empty string fails validation, whereas null would create a single event.
    prepare: values => ({
      ...values,
      repeatWeeklyUntil: values.repeatIntervalWeeks ? (values.repeatWeeklyUntil ?? '') : null,
    }),
    onSaved({ id, eventCount }) {
      showSuccess(t('calendar.form.created', { count: eventCount }));
      navigator.replace('Event', { eventId: id });
    },
  });
  const { startsAt, repeatIntervalWeeks, repeatWeeklyUntil } = form.watch();
  const firstDay = isWallTime(startsAt) ? getDayPart(startsAt) : undefined;
  const eventCount =
    firstDay && repeatIntervalWeeks && repeatWeeklyUntil
      ? countOccurrences(firstDay, repeatWeeklyUntil, repeatIntervalWeeks)
      : 1;
  const submitLabel = t('calendar.form.create', { count: eventCount > 1 ? eventCount : 1 });

  const repeatFields = (
    <>
      <ChoiceField
        form={form}
        name="repeatIntervalWeeks"
        label={t('calendar.form.repeat')}
        chips={isCramped}
        options={[
          { value: null, label: t('calendar.form.once') },
          { value: 1, label: t('calendar.form.weekly') },
          { value: 2, label: t('calendar.form.fortnightly') },
        ]}
      />
      {!!repeatIntervalWeeks && (
        <DateField
          form={form}
          name="repeatWeeklyUntil"
          label={t('calendar.form.repeatUntil')}
          min={firstDay}
        />
      )}
    </>
  );
  return (
    <Screen title={title} footer={<FormFooter form={form} label={submitLabel} />}>
      <EventFields form={form} repeatFields={repeatFields} />
    </Screen>
  );
}
