import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, showSuccess } from '../../feedback/toasts';
import { Button, type ButtonLook } from './Button';
import { ErrorText } from './Callout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Omit<SheetProps, 'footer'> {
  /** Names who and how much. */
  message: string;
  confirmLabel: string;
  look?: ButtonLook;
  /** The sheet closes when this resolves, and shows why when it rejects. */
  onConfirm: () => unknown;
  successMessage?: string;
}

/** Asks before anything is destroyed or money is moved. */
export function ConfirmSheet({
  message,
  confirmLabel,
  look,
  onConfirm,
  successMessage,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<{ busy?: boolean; failure?: string }>({});

  async function confirm() {
    setState({ busy: true });
    try {
      await onConfirm();
      sheet.onClose();
      if (successMessage) showSuccess(successMessage);
    } catch (error) {
      setState({ failure: describeFailure(error) });
    }
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <ErrorText message={state.failure} />
          <Button
            label={confirmLabel}
            look={look}
            busy={state.busy}
            onPress={() => void confirm()}
          />
          <Button label={t('common.notNow')} look="plain" onPress={sheet.onClose} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
