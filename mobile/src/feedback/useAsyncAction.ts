import { useState } from 'react';
import { describeFailure } from './toasts';

/** Tracks the pending state and the error message of an action that has no form. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function runAction(...args: Args) {
    setErrorMessage(undefined);
    setIsPending(true);
    action(...args)
      .catch((error: unknown) => setErrorMessage(describeFailure(error)))
      .finally(() => setIsPending(false));
  }

  return { runAction, isPending, errorMessage };
}
