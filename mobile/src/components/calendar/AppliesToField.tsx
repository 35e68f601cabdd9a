import type { EventDetail } from '@benchpot/domain/contract/events';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/ChoiceFields';
import type { FieldProps } from '../form/Field';

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name'> & {
  event: EventDetail;
};

export const countSelectedEvents = (event: EventDetail, appliesTo: string | undefined) =>
  appliesTo === 'following' ? event.followingCount + 1 : 1;

/** Chooses between one event and the rest of its series. Renders nothing if no event follows. */
export function AppliesToField<Values extends FieldValues>({ event, ...field }: Props<Values>) {
  const { t } = useTranslation();
  if (event.followingCount === 0) return null;
  return (
    <ChoiceField
      {...field}
      label={t('calendar.appliesTo.label')}
      options={[
        { value: 'one', label: t('calendar.appliesTo.one') },
        {
          value: 'following',
          label: t('calendar.appliesTo.following', { count: event.followingCount }),
        },
      ]}
    />
  );
}
