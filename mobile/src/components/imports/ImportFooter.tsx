import { useState } from 'react';
import { describeFailure } from '../../feedback/toasts';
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
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitStep() {
    setErrorMessage(undefined);
    setIsPending(true);
    onSubmit()
      .catch((error: unknown) => setErrorMessage(describeFailure(error)))
      .finally(() => setIsPending(false));
  }

  return (
    <>
      <ErrorText message={errorMessage} />
      <Button label={label} busy={isPending} disabled={isDisabled} onPress={submitStep} />
    </>
  );
}
