import { PLANNABLE_EVENT_TYPES, type PlannedEvent } from '@benchpot/domain/contract/duties';
import { sumOf } from '@benchpot/domain/rules/amounts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplyDutyPlan, useDutyPlanPreview, type PlanSettings } from '../../api/duties';
import { AssigneeCountField } from '../../components/duties/AssigneeCountField';
import { toDutyTypeOption } from '../../components/duties/DutyIcon';
import { DutyTypesGuard, type DutyTypeChoices } from '../../components/duties/DutyTypesGuard';
import { PlannedEventRow } from '../../components/duties/PlannedEventRow';
import { Field } from '../../components/form/Field';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/Chip';
import { Empty } from '../../components/ui/Empty';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Segmented } from '../../components/ui/Segmented';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack, useNavigator } from '../../navigation/hooks';

interface ApplyButtonProps {
  dutyTypeId: string;
  plannedEvents: PlannedEvent[];
  /** The preview on screen belongs to earlier settings. */
  isStale: boolean;
}

function ApplyPlanButton({ dutyTypeId, plannedEvents, isStale }: ApplyButtonProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const apply = useApplyDutyPlan();
  const events = plannedEvents
    .filter(event => event.suggestedMemberIds.length > 0)
    .map(event => ({ eventId: event.id, memberIds: event.suggestedMemberIds }));
  const turnCount = sumOf(events, event => event.memberIds.length);

  function applyPlan() {
    apply.send({ dutyTypeId, events }, ({ assignmentCount }) => {
      showSuccess(t('duties.planned', { count: assignmentCount }));
      goBack();
    });
  }

  return (
    <Button
      label={turnCount > 0 ? t('duties.planSubmit', { count: turnCount }) : t('duties.planNothing')}
      disabled={turnCount === 0}
      busy={apply.isPending || isStale}
      onPress={applyPlan}
    />
  );
}

function PlanDutiesForm({ dutyTypes, initialType }: DutyTypeChoices) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [settings, setSettings] = useState<PlanSettings>({});
  const preview = useDutyPlanPreview(settings);
  const dutyType = dutyTypes.find(({ id }) => id === settings.dutyTypeId) ?? initialType;
  const {
    assigneeCount = dutyType.assigneeCount,
    eventType = 'match',
    skippedEventIds = [],
  } = settings;
  const updateSettings = (changes: PlanSettings) => setSettings({ ...settings, ...changes });

  function setEventIncluded(eventId: string, isIncluded: boolean) {
    const otherIds = skippedEventIds.filter(id => id !== eventId);
    updateSettings({ skippedEventIds: isIncluded ? otherIds : [...otherIds, eventId] });
  }

  return (
    <Screen
      title={t('duties.planTitle')}
      scrolls={false}
      footer={
        <ApplyPlanButton
          dutyTypeId={dutyType.id}
          plannedEvents={preview.data?.items ?? []}
          isStale={preview.isPlaceholderData}
        />
      }
    >
      <PagedList
        list={{ data: preview.data?.items, error: preview.error, refetch: preview.refetch }}
        header={
          <>
            <Field label={t('duties.duty')}>
              <ChipGroup
                label={t('duties.duty')}
                options={dutyTypes.map(toDutyTypeOption)}
                value={dutyType.id}
                onChange={dutyTypeId => updateSettings({ dutyTypeId, assigneeCount: undefined })}
              />
            </Field>
            <Field label={t('duties.planEventType')}>
              <Segmented
                label={t('duties.planEventType')}
                options={PLANNABLE_EVENT_TYPES.map(value => ({
                  value,
                  label: t(`duties.planEventTypes.${value}`),
                }))}
                value={eventType}
                onChange={type => updateSettings({ eventType: type })}
              />
            </Field>
            <AssigneeCountField
              value={assigneeCount}
              onChange={count => updateSettings({ assigneeCount: count })}
            />
          </>
        }
        headingOf={() => t('duties.planPreview')}
        renderRow={event => (
          <PlannedEventRow
            event={event}
            isIncluded={!skippedEventIds.includes(event.id)}
            onChange={isIncluded => setEventIncluded(event.id, isIncluded)}
          />
        )}
        empty={
          <Empty
            icon={CalendarDays}
            colour="purple"
            title={t(`duties.planEmptyTitle.${eventType}`)}
            message={t('duties.planEmptyMessage')}
            action={{
              label: t('duties.planEmptyAction'),
              onPress: () => navigator.navigate('NewEvent', { type: eventType }),
            }}
          />
        }
      />
    </Screen>
  );
}

export default function PlanDutiesScreen() {
  const { t } = useTranslation();
  // The form reads this too, but mounts only once the duty types have loaded.
  useDutyPlanPreview({});
  return (
    <DutyTypesGuard title={t('duties.planTitle')}>
      {choices => <PlanDutiesForm {...choices} />}
    </DutyTypesGuard>
  );
}
