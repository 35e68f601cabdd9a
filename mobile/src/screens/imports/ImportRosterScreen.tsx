import { MAX_MEMBERS } from '@benchpot/domain/contract/fields';
import type { RosterPreview } from '@benchpot/domain/contract/imports';
import { MAX_IMPORT_MEGABYTES } from '@benchpot/domain/rules/imports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewRoster } from '../../api/imports';
import { RosterReview } from '../../components/imports/RosterReview';
import { AdminOnly } from '../../components/team/AdminOnly';
import { FilePickerPanel } from '../../components/ui/FilePickerPanel';
import { Screen } from '../../components/ui/Screen';

export default function ImportRosterScreen() {
  const { t } = useTranslation();
  const previewRoster = usePreviewRoster();
  const [preview, setPreview] = useState<RosterPreview>();
  const title = t('imports.roster.title');
  return (
    <AdminOnly title={title}>
      {preview ? (
        <RosterReview preview={preview} onRestart={() => setPreview(undefined)} />
      ) : (
        <Screen title={title}>
          <FilePickerPanel
            icon={FileSpreadsheet}
            colour="lime"
            title={t('imports.roster.introTitle')}
            message={t('imports.roster.introMessage')}
            hint={t('imports.roster.hint', {
              megabytes: MAX_IMPORT_MEGABYTES,
              members: MAX_MEMBERS,
            })}
            onPick={async file => setPreview(await previewRoster.run({ file }))}
          />
        </Screen>
      )}
    </AdminOnly>
  );
}
