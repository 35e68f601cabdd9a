import type { DutyCandidate } from '@benchpot/domain/contract/duties';
import {
  getLastPlannableDay,
  normalizeDutyKey,
  TURN_WINDOW_DAYS,
} from '@benchpot/domain/rules/duties';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { useAssignDuty, useDutyCandidates } from '../../api/duties';
import { useEventOptions, type EventOptionsRead } from '../../api/events';
import { EventField } from '../../components/calendar/EventField';
import { AssigneeCountField } from '../../components/duties/AssigneeCountField';
import { CandidateRow } from '../../components/duties/CandidateRow';
import { toDutyTypeOption } from '../../components/duties/DutyIcon';
import { DutyTypesGuard, type DutyTypeChoices } from '../../components/duties/DutyTypesGuard';
import { useAssigneeSelection } from '../../components/duties/useAssigneeSelection';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateField';
import { SubmitButton } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Inline } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function listAssigneesFirst(
  candidates: readonly DutyCandidate[],
  assignedMemberIds: readonly string[],
) {
  const rows = candidates.map(candidate => ({
    ...candidate,
    id: candidate.memberId,
    isAssigned: assignedMemberIds.includes(candidate.memberId),
  }));
  return [...rows.filter(row => row.isAssigned), ...rows.filter(row => !row.isAssigned)];
}

function SuggestionCallout({ memberIds }: { memberIds: string[] }) {
  const { t } = useTranslation();
  const team = useTeam();
  if (memberIds.length === 0)
    return <Callout colour="yellow" message={t('duties.nobodyAvailable')} />;
  const names = memberIds.map(memberId => team.member(memberId).shortName).join(', ');
  return (
    <Callout
      icon={Scale}
      title={t('duties.suggestionTitle', { names })}
      message={t('duties.suggestionMessage', { days: TURN_WINDOW_DAYS })}
    />
  );
}

interface FormProps extends DutyTypeChoices {
  eventOptions: EventOptionsRead;
}

function AssignDutyForm({ dutyTypes, initialType, eventOptions }: FormProps) {
  const { t } = useTranslation();
  const params = useParams<'AssignDuty'>();
  const { today } = useTeam();
  const goBack = useGoBack();
  const form = useWriteForm(useAssignDuty(), {
    defaultValues: {
      dutyTypeId: initialType.id,
      eventId: params.eventId ?? null,
      date: params.date ?? today,
      memberIds: [],
    },
    onSaved() {
      showSuccess(t('duties.assigned'));
      goBack();
    },
  });
  const { dutyTypeId, eventId, date } = form.watch();
  const dutyType = dutyTypes.find(({ id }) => id === dutyTypeId) ?? initialType;
  // The screen requests the default type's candidates without an id, before the types have loaded.
  const isDefaultType = !params.dutyTypeId && dutyTypeId === initialType.id;
  const candidatesKey = normalizeDutyKey({
    dutyTypeId: isDefaultType ? undefined : dutyTypeId,
    eventId,
    date,
  });
  const selection = useAssigneeSelection(candidatesKey, {
    assigneeCount: dutyType.assigneeCount,
    startsWithSuggestion: params.suggest === 'true',
  });
  const { memberIds, isSuggestion } = selection;
  const { data, error, refetch } = selection.candidates;
  const rows = data && listAssigneesFirst(data.items, data.assignedMemberIds);

  function submitSelection() {
    form.setValue('memberIds', memberIds);
    form.submit();
  }

  return (
    <Screen
      title={t('duties.assign')}
      scrolls={false}
      footer={
        memberIds.length > 0 ? (
          <SubmitButton
            form={{ ...form, submit: submitSelection }}
            label={t('duties.assignSubmit', { count: memberIds.length })}
          />
        ) : (
          <Button disabled label={t('duties.pickAssignees')} onPress={submitSelection} />
        )
      }
    >
      <PagedList
        list={{ data: eventId || date ? rows : [], error, refetch }}
        header={
          <>
            <ChoiceField
              chips
              form={form}
              name="dutyTypeId"
              label={t('duties.duty')}
              options={dutyTypes.map(toDutyTypeOption)}
            />
            <EventField
              listsComingEventsFirst
              form={form}
              name="eventId"
              label={t('duties.event')}
              eventOptions={eventOptions}
            />
            {!eventId && <DateField form={form} name="date" label={t('duties.date')} />}
            <Inline align="flex-end">
              <AssigneeCountField
                value={selection.assigneeCount}
                onChange={selection.setAssigneeCount}
              />
              <Button
                grow
                look="plain"
                icon={Scale}
                label={t('duties.assignFairly')}
                onPress={selection.selectSuggestion}
              />
            </Inline>
            {isSuggestion && data && <SuggestionCallout memberIds={memberIds} />}
          </>
        }
        headingOf={row => t(row.isAssigned ? 'duties.assignees' : 'duties.candidates')}
        renderRow={candidate => (
          <CandidateRow
            candidate={candidate}
            isSuggested={isSuggestion && memberIds.includes(candidate.id)}
            checked={memberIds.includes(candidate.id)}
            onChange={checked => selection.setMemberSelected(candidate.id, checked)}
          />
        )}
        empty={<Text colour="muted">{t('errors.dutyDateMissing')}</Text>}
      />
    </Screen>
  );
}

export default function AssignDutyScreen() {
  const { t } = useTranslation();
  const { today } = useTeam();
  const { dutyTypeId, eventId, date = today } = useParams<'AssignDuty'>();
  const eventOptions = useEventOptions({ includeId: eventId, to: getLastPlannableDay(today) });
  // The form reads this too, but mounts only once the duty types have loaded.
  useDutyCandidates(normalizeDutyKey({ dutyTypeId, eventId, date }));
  return (
    <DutyTypesGuard title={t('duties.assign')} initialTypeId={dutyTypeId}>
      {choices => <AssignDutyForm {...choices} eventOptions={eventOptions} />}
    </DutyTypesGuard>
  );
}
