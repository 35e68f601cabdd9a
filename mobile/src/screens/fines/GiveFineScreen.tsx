import type { EventOption } from '@benchpot/domain/contract/events';
import { MAX_FINE_TIMES } from '@benchpot/domain/rules/fines';
import { may, mayFine } from '@benchpot/domain/rules/permissions';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { useEventOptions } from '../../api/events';
import { useGiveFine } from '../../api/fines';
import { EventField } from '../../components/calendar/EventField';
import { NoteField } from '../../components/charges/NoteField';
import { ReasonField } from '../../components/fines/ReasonField';
import { AmountField } from '../../components/form/AmountField';
import { StepperField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormFooter } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { MemberGridField } from '../../components/team/MemberGrid';
import { Empty } from '../../components/ui/Empty';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useGoBack, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function GiveFineForm() {
  const { t } = useTranslation();
  const team = useTeam();
  const params = useParams<'GiveFine'>();
  const formatMoney = useMoney();
  const goBack = useGoBack();
  const eventOptions = useEventOptions({ includeId: params.eventId });
  const members = team.members.filter(member => mayFine(team.standing, member.id));

  const form = useWriteForm(useGiveFine(), {
    defaultValues: {
      memberIds: members.map(member => member.id).filter(id => id === params.memberId),
      reason: '',
      times: 1,
      note: '',
      chargedOn: team.today,
      eventId: params.eventId ?? null,
    },
    prepare: fine => ({ ...fine, reason: fine.ruleId ? null : fine.reason }),
    onSaved({ chargeIds }) {
      showSuccess(t('fines.form.given', { count: chargeIds.length }));
      goBack();
    },
  });

  function copyEventDate(event: EventOption | undefined) {
    if (event && event.startsOn <= team.today) form.setValue('chargedOn', event.startsOn);
  }

  const { memberIds, amountCents, times = 1 } = form.watch();
  const count = memberIds.length;
  const submitLabel =
    count > 0 && amountCents
      ? t('fines.form.submit', { count, total: formatMoney(count * times * amountCents) })
      : t('fines.give');

  return (
    <Screen title={t('fines.give')} footer={<FormFooter form={form} label={submitLabel} />}>
      <MemberGridField form={form} name="memberIds" label={t('fines.form.who')} members={members} />
      <ReasonField form={form} />
      <FieldRow>
        <AmountField form={form} name="amountCents" label={t('fines.form.amount')} />
        <StepperField
          form={form}
          name="times"
          label={t('fines.form.times')}
          min={1}
          max={MAX_FINE_TIMES}
        />
      </FieldRow>
      <NoteField form={form} name="note" />
      <EventField
        form={form}
        name="eventId"
        label={t('fines.form.event')}
        eventOptions={eventOptions}
        onPick={copyEventDate}
      />
      <DateField form={form} name="chargedOn" label={t('fines.form.date')} max={team.today} />
    </Screen>
  );
}

export default function GiveFineScreen() {
  const { t } = useTranslation();
  const { standing } = useTeam();
  if (may(standing, 'giveFines')) return <GiveFineForm />;
  return (
    <Screen title={t('fines.give')}>
      <Empty
        icon={Gavel}
        colour="orange"
        title={t('fines.form.forbiddenTitle')}
        message={t('fines.rules.adminsFine')}
      />
    </Screen>
  );
}
