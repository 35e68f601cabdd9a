import type { ImportPreview, PreviewedFixture } from '@benchpot/domain/contract/fixtures';
import { EVENT_TYPES, type EventType } from '@benchpot/domain/rules/events';
import { FIXTURE_CHANGES } from '@benchpot/domain/rules/fixtures';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportFixtures } from '../../api/fixtures';
import { showSuccess } from '../../feedback/toasts';
import { useDates } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ChipGroup } from '../ui/Chip';
import { TickRow } from '../ui/Choices';
import { Empty } from '../ui/Empty';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { TimeZoneHint } from './TimeZoneHint';
import { useScheduleFormat } from './useScheduleFormat';

interface RowProps {
  fixture: PreviewedFixture & { isSkipped: boolean };
  onToggle: () => void;
}

function FixtureRow({ fixture, onToggle }: RowProps) {
  const { t } = useTranslation();
  const { formatSchedule } = useScheduleFormat();
  const { title, location, current, change } = fixture;
  const when = formatSchedule(fixture.schedule);
  const summary = location ? `${when} · ${location}` : when;
  if (change === 'none')
    return <ListRow title={title} detail={summary} struck={fixture.isCancelled} />;

  const currentValues = current
    ? [current.title, formatSchedule(current.schedule), location && current.location]
    : [];
  const previous = currentValues
    .filter(value => value && ![title, when, location].includes(value))
    .join(' · ');
  return (
    <TickRow
      title={title}
      detail={previous ? `${summary}\n${t('calendar.import.previously', { previous })}` : summary}
      struck={fixture.isCancelled}
      checked={!fixture.isSkipped}
      onChange={onToggle}
    />
  );
}

interface Props {
  fileName: string;
  preview: ImportPreview;
  onChooseAnotherFile: () => void;
}

export function FixturePreview({ fileName, preview, onChooseAnotherFile }: Props) {
  const { t } = useTranslation();
  const { day: formatDay } = useDates();
  const navigator = useNavigator();
  const importFixtures = useImportFixtures();
  const [type, setType] = useState<EventType>('match');
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);

  const fixtures = preview.events.map((fixture, index) => {
    const id = String(index);
    return { ...fixture, id, isSkipped: skippedIds.includes(id) };
  });
  const rows = FIXTURE_CHANGES.flatMap(change => {
    const group = fixtures.filter(fixture => fixture.change === change);
    const heading = t(`calendar.import.groups.${change}`, { count: group.length });
    return group.map(fixture => ({ ...fixture, heading }));
  });
  const changedRows = rows.filter(row => row.change !== 'none');
  const selectedCount = changedRows.filter(row => !row.isSkipped).length;
  const range = {
    from: formatDay(preview.from, 'withYear'),
    to: formatDay(preview.to, 'withYear'),
  };
  const showCalendar = () => navigator.popTo('Tabs', { screen: 'Calendar' });

  function saveFixtures() {
    importFixtures.send({ type, events: fixtures }, counts => {
      const count = counts.createdCount + counts.updatedCount + counts.cancelledCount;
      showSuccess(t('calendar.import.done', { count }));
      showCalendar();
    });
  }

  const header = (
    <>
      <Callout
        icon={FileText}
        title={fileName}
        message={t('calendar.import.summary', { ...range, count: fixtures.length })}
        action={{ label: t('calendar.import.anotherFile'), onPress: onChooseAnotherFile }}
      />
      {preview.unreadableCount > 0 && (
        <Callout
          icon={TriangleAlert}
          colour="yellow"
          message={t('calendar.import.unreadable', { count: preview.unreadableCount })}
        />
      )}
      {changedRows.some(row => row.change === 'created') && (
        <Field
          label={t('calendar.import.type')}
          action={{
            label: t(
              selectedCount > 0 ? 'calendar.import.selectNone' : 'calendar.import.selectAll',
            ),
            onPress: () => setSkippedIds(selectedCount > 0 ? changedRows.map(row => row.id) : []),
          }}
        >
          <ChipGroup
            label={t('calendar.import.type')}
            options={EVENT_TYPES.map(value => ({ value, label: t(`calendar.types.${value}`) }))}
            value={type}
            onChange={setType}
          />
        </Field>
      )}
      <TimeZoneHint />
    </>
  );

  const footer =
    changedRows.length > 0 ? (
      <Button
        label={t('calendar.import.submit', { count: selectedCount })}
        disabled={selectedCount === 0}
        busy={importFixtures.isPending}
        onPress={saveFixtures}
      />
    ) : (
      <Button label={t('common.done')} onPress={showCalendar} />
    );

  return (
    <Screen title={t('calendar.links.ImportFixtures.title')} scrolls={false} footer={footer}>
      <PagedList
        list={{ data: rows, error: null, refetch: onChooseAnotherFile }}
        header={header}
        headingOf={row => row.heading}
        renderRow={row => (
          <FixtureRow
            fixture={row}
            onToggle={() =>
              setSkippedIds(
                row.isSkipped ? skippedIds.filter(id => id !== row.id) : [...skippedIds, row.id],
              )
            }
          />
        )}
        empty={
          <Empty
            icon={CalendarSearch}
            title={t('calendar.import.emptyTitle')}
            message={t('calendar.import.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
