import { useAsyncAction } from '../../feedback/useAsyncAction';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Callout';

interface Props {
  label: string;
  isDisabled?: boolean;
  /** A rejection is shown above the button. */
  onSubmit: () => Promise<unknown>;
}

/** The main action of an import step. */
export function ImportFooter({ label, isDisabled, onSubmit }: Props) {
  const { runAction, isPending, errorMessage } = useAsyncAction(onSubmit);
  return (
    <>
      <ErrorText message={errorMessage} />
      <Button label={label} busy={isPending} disabled={isDisabled} onPress={runAction} />
    </>
  );
}
