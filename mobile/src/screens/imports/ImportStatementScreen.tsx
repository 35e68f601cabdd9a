import type {
  StatementLayout,
  StatementPreview,
  StatementResult,
} from '@benchpot/domain/contract/imports';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import { useConfirmStatement, usePreviewStatement } from '../../api/imports';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { ColumnEditor } from '../../components/imports/ColumnEditor';
import { StatementReview, type Confirmation } from '../../components/imports/StatementReview';
import { StatementSummary } from '../../components/imports/StatementSummary';
import { useDecisions } from '../../components/imports/useDecisions';
import { AdminOnly } from '../../components/team/AdminOnly';
import { FilePickerPanel } from '../../components/ui/FilePickerPanel';
import { Screen } from '../../components/ui/Screen';
import type { PickedFile } from '../../platform/files';

interface Upload {
  file: PickedFile;
  preview: StatementPreview;
  /** Set when the admin chose it. */
  layout?: StatementLayout;
}

type Step =
  | { name: 'pick' }
  | { name: 'columns' | 'review'; upload: Upload }
  | { name: 'summary'; result: StatementResult };

function StatementPicker({ onPick }: { onPick: (file: PickedFile) => Promise<void> }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.statement.title')}>
      <FilePickerPanel
        icon={Landmark}
        colour="green"
        title={t('imports.statement.introTitle')}
        message={t('imports.statement.introMessage')}
        hint={t('imports.statement.hint', {
          megabytes: MAX_IMPORT_MEGABYTES,
          rows: MAX_IMPORT_ROWS,
        })}
        onPick={onPick}
      />
    </Screen>
  );
}

export default function ImportStatementScreen() {
  const { t } = useTranslation();
  const previewStatement = usePreviewStatement();
  const confirmStatement = useConfirmStatement();
  const decisions = useDecisions();
  const [step, setStep] = useState<Step>({ name: 'pick' });
  const restartImport = () => setStep({ name: 'pick' });

  async function loadPreview(file: PickedFile, layout?: StatementLayout) {
    const preview = await previewStatement.run({ file, layout });
    setStep({ name: preview.warning ? 'columns' : 'review', upload: { file, preview, layout } });
  }

  async function confirmImport({ file, preview, layout }: Upload, confirmation: Confirmation) {
    const { cashBookVersion, table } = preview;
    try {
      const result = await confirmStatement.run({
        ...confirmation,
        cashBookVersion,
        table: table && layout ? { signature: table.signature, layout } : undefined,
      });
      decisions.clearEdits();
      setStep({ name: 'summary', result });
    } catch (error) {
      if (isRefusal(error, 'statementPreviewStale')) await loadPreview(file, layout);
      throw error;
    }
  }

  function renderStep() {
    if (step.name === 'pick') return <StatementPicker onPick={loadPreview} />;
    if (step.name === 'summary')
      return <StatementSummary result={step.result} onRestart={restartImport} />;
    const { upload } = step;
    const { table, warning } = upload.preview;
    if (step.name === 'columns' && table) {
      return (
        <ColumnEditor
          table={table}
          warning={warning}
          onSubmit={layout => loadPreview(upload.file, layout)}
        />
      );
    }
    return (
      <StatementReview
        preview={upload.preview}
        decisions={decisions}
        onConfirm={confirmation => confirmImport(upload, confirmation)}
        onEditColumns={() => setStep({ name: 'columns', upload })}
        onRestart={restartImport}
      />
    );
  }

  return (
    <AdminOnly title={t('imports.statement.title')}>
      {renderStep()}
      <DiscardGuard isDirty={decisions.hasEdits} />
    </AdminOnly>
  );
}
