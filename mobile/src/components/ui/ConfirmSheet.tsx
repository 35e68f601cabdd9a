import { useTranslation } from 'react-i18next';
import { showSuccess } from '../../feedback/toasts';
import { useAsyncAction } from '../../feedback/useAsyncAction';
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
  const { runAction, isPending, errorMessage } = useAsyncAction(async () => {
    await onConfirm();
    sheet.onClose();
    if (successMessage) showSuccess(successMessage);
  });
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button label={confirmLabel} look={look} busy={isPending} onPress={runAction} />
          <Button label={t('common.notNow')} look="plain" onPress={sheet.onClose} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
