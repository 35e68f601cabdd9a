import type { ImportPreview } from '@benchpot/domain/contract/fixtures';
import { MAX_CALENDAR_BYTES, MAX_FIXTURES } from '@benchpot/domain/rules/fixtures';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewFixtures } from '../../api/fixtures';
import { FixturePreview } from '../../components/calendar/FixturePreview';
import { AdminOnly } from '../../components/team/AdminOnly';
import { FilePickerPanel } from '../../components/ui/FilePickerPanel';
import { Screen } from '../../components/ui/Screen';

export default function ImportFixturesScreen() {
  const { t } = useTranslation();
  const previewFixtures = usePreviewFixtures();
  const [upload, setUpload] = useState<{ fileName: string; preview: ImportPreview }>();
  const title = t('calendar.links.ImportFixtures.title');
  return (
    <AdminOnly title={title}>
      {upload ? (
        <FixturePreview {...upload} onChooseAnotherFile={() => setUpload(undefined)} />
      ) : (
        <Screen title={title}>
          <FilePickerPanel
            icon={CalendarPlus}
            colour="lime"
            title={t('calendar.import.title')}
            message={t('calendar.import.message')}
            hint={t('calendar.import.limits', {
              megabytes: MAX_CALENDAR_BYTES / 1e6,
              max: MAX_FIXTURES,
            })}
            onPick={async file =>
              setUpload({ fileName: file.name, preview: await previewFixtures.run({ file }) })
            }
          />
        </Screen>
      )}
    </AdminOnly>
  );
}
