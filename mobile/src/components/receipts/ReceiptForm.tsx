import type { EventOption } from '@benchpot/domain/contract/events';
import type { Receipt } from '@benchpot/domain/contract/receipts';
import { SPLIT_MODES } from '@benchpot/domain/rules/splits';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EventOptionsRead } from '../../api/events';
import { useSaveReceipt } from '../../api/receipts';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import type { PickedFile } from '../../platform/files';
import { useTeam } from '../../stores/team';
import { EventField } from '../calendar/EventField';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceFields';
import { DateField } from '../form/DateField';
import { FieldRow } from '../form/FieldRow';
import { FormFooter } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { IconButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Screen } from '../ui/Screen';
import { prepareReceipt, previewParts, type ReceiptValues } from './formValues';
import { ParticipantsField } from './ParticipantsField';
import { PayerField } from './PayerField';
import { PhotoPicker } from './PhotoPicker';
import { PhotoRow } from './PhotoRow';
import { SplitSummary } from './SplitSummary';
import { usePhotoUpload } from './usePhotoUpload';

interface Props {
  /** The receipt being edited. */
  receipt?: Receipt;
  defaultValues: DefaultValues<ReceiptValues>;
  eventOptions: EventOptionsRead;
  onSaved: (receiptId: string) => void;
}

export function ReceiptForm({ receipt, defaultValues, eventOptions, onSaved }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const { uploadPhoto } = usePhotoUpload();
  const [photo, setPhoto] = useState<PickedFile>();
  const form = useWriteForm(useSaveReceipt(!receipt), {
    defaultValues,
    prepare: prepareReceipt,
    followsDefaults: receipt !== undefined,
    async onSaved({ id }) {
      if (photo) await uploadPhoto(id, photo);
      showSuccess(t('costs.form.saved'));
      onSaved(id);
    },
  });
  const values = form.watch();
  const parts = previewParts(team, values);

  // react-hook-form revalidates only the changed field, but the split's errors depend on several.
  const { trigger, getFieldState } = form;
  const splitSnapshot = JSON.stringify([values.totalCents, values.split]);
  useEffect(() => {
    if (getFieldState('split').invalid) void trigger('split');
  }, [splitSnapshot, getFieldState, trigger]);

  function selectAttendees(event: EventOption | undefined) {
    if (event) form.setValue('split.memberIds', event.attendeeIds, { shouldDirty: true });
  }

  // A removed member stays selectable only in the role that they have on the stored receipt.
  const listSelectableMembers = (storedIds: readonly unknown[] = []) => [
    ...team.members,
    ...team.formerMembers.filter(member => storedIds.includes(member.id)),
  ];
  const modeOptions = SPLIT_MODES.filter(mode => team.isAdmin || mode !== 'kitty').map(mode => ({
    value: mode,
    label: t(`costs.form.modes.${mode}`),
  }));
  const submitLabel = values.totalCents
    ? t('costs.form.submitWithTotal', { total: formatMoney(values.totalCents) })
    : t('costs.form.submit');

  return (
    <Screen
      title={t(receipt ? 'costs.receipts.edit' : 'costs.receipts.new')}
      footer={
        <>
          <SplitSummary values={values} parts={parts} />
          <FormFooter form={form} label={submitLabel} />
        </>
      }
    >
      {receipt?.hasAdjustedShares && <Callout message={t('costs.form.adjustedShares')} />}
      <TextField
        form={form}
        name="title"
        label={t('costs.title')}
        placeholder={t('costs.form.titlePlaceholder')}
      />
      <FieldRow>
        <AmountField form={form} name="totalCents" label={t('costs.form.total')} />
        <DateField form={form} name="paidOn" label={t('costs.form.paidOn')} max={team.today} />
      </FieldRow>
      {team.isAdmin && (
        <PayerField form={form} members={listSelectableMembers([receipt?.paidBy])} />
      )}
      {!receipt && !photo && <PhotoPicker onPicked={setPhoto} />}
      {photo && (
        <PhotoRow
          uri={photo.uri}
          controls={
            <IconButton
              icon={X}
              label={t('costs.photo.remove')}
              onPress={() => setPhoto(undefined)}
            />
          }
        />
      )}
      <ChoiceField
        form={form}
        name="split.mode"
        label={t('costs.form.split')}
        options={modeOptions}
      />
      {values.split.mode === 'kitty' ? (
        <Callout message={t('costs.form.kittyCovers')} />
      ) : (
        <>
          <EventField
            form={form}
            name="eventId"
            label={t('costs.form.event')}
            eventOptions={eventOptions}
            onPick={selectAttendees}
          />
          <ParticipantsField
            form={form}
            members={listSelectableMembers(receipt?.split?.memberIds)}
            parts={parts}
          />
        </>
      )}
    </Screen>
  );
}
