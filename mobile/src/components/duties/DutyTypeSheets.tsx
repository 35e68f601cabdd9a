import type { DutyType } from '@benchpot/domain/contract/duties';
import { DUTY_ICON_NAMES, MAX_ASSIGNEE_COUNT } from '@benchpot/domain/rules/duties';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateDutyType, useUpdateDutyType } from '../../api/duties';
import { showSuccess } from '../../feedback/toasts';
import { StepperField } from '../form/ChoiceFields';
import { Field, useField } from '../form/Field';
import { SubmitButton } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm, type WriteForm } from '../form/useWriteForm';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { Inline } from '../ui/Stack';
import { DUTY_ICONS } from './DutyIcon';

function DutyTypeFields<Values extends FieldValues>({
  form,
  nameHint,
}: {
  form: WriteForm<Values>;
  nameHint?: string;
}) {
  const { t } = useTranslation();
  const toPath = (name: keyof DutyType) => name as FieldPath<Values>;
  const iconField = useField(form, toPath('icon'));
  return (
    <>
      <TextField form={form} name={toPath('name')} label={t('duties.typeName')} hint={nameHint} />
      <Field label={t('duties.typeIcon')} error={iconField.error}>
        <Inline role="radiogroup" aria-label={t('duties.typeIcon')} gap={8} wrap>
          {DUTY_ICON_NAMES.map(iconName => (
            <Chip
              key={iconName}
              role="radio"
              iconOnly
              icon={DUTY_ICONS[iconName].icon}
              label={t(`duties.icons.${iconName}`)}
              selected={iconField.value === iconName}
              onPress={() => iconField.onChange(iconName)}
            />
          ))}
        </Inline>
      </Field>
      <StepperField
        form={form}
        name={toPath('assigneeCount')}
        label={t('duties.assigneeCount')}
        min={1}
        max={MAX_ASSIGNEE_COUNT}
      />
    </>
  );
}

export function NewDutyTypeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useWriteForm(useCreateDutyType(), {
    defaultValues: { name: '', icon: 'other', assigneeCount: 1 },
    onSaved(_created, { name }) {
      onClose();
      showSuccess(t('duties.typeAdded', { duty: name }));
    },
  });
  return (
    <Sheet
      title={t('duties.newType')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('duties.addType')} />}
    >
      <DutyTypeFields form={form} />
    </Sheet>
  );
}

interface EditProps {
  dutyType: DutyType;
  onClose: () => void;
}

export function EditDutyTypeSheet({ dutyType, onClose }: EditProps) {
  const { t } = useTranslation();
  const update = useUpdateDutyType();
  const [isArchiving, setIsArchiving] = useState(false);
  const { id: dutyTypeId, name, icon, assigneeCount } = dutyType;
  const form = useWriteForm(update, {
    defaultValues: { dutyTypeId, name, icon, assigneeCount },
    followsDefaults: true,
    onSaved() {
      onClose();
      showSuccess(t('common.saved'));
    },
  });

  if (isArchiving) {
    return (
      <ConfirmSheet
        title={t('duties.archiveTitle', { duty: name })}
        message={t('duties.archiveMessage')}
        confirmLabel={t('duties.archive')}
        onConfirm={() => update.run({ dutyTypeId, archived: true })}
        successMessage={t('duties.archived', { duty: name })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('duties.editType')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <DutyTypeFields form={form} nameHint={t('duties.renameHint')} />
      <Button
        look="plain"
        icon={Archive}
        label={t('duties.archiveType')}
        onPress={() => setIsArchiving(true)}
      />
    </Sheet>
  );
}
