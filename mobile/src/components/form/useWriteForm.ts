import type { Endpoint, InputOf, OutputOf } from '@benchpot/domain/contract/endpoint';
import { checkInput } from '@benchpot/domain/i18n/problems';
import { useEffect, useRef, useState } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { config as configureZod } from 'zod';
import { ApiError, isRefusal } from '../../api/client';
import type { Write } from '../../api/writes';
import { describeFailure } from '../../feedback/toasts';
import { translateProblem, translator } from '../../i18n';
import { replaceDefaultValues } from './replaceDefaultValues';

// The web app's Content Security Policy forbids the parsers that zod would generate.
configureZod({ jitless: true });

// Long enough for a screen to slide away after saving.
const SECOND_TAP_MS = 800;

export type ValuesOf<E extends Endpoint> = InputOf<E> extends FieldValues ? InputOf<E> : never;

export interface WriteForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  /** What went wrong, where no field on screen says so. */
  failure: string | undefined;
  /** The fields that are on screen, and so show their own errors. */
  shownFields: Set<string>;
  hasUnsavedChanges: () => boolean;
}

interface Options<E extends Endpoint> {
  defaultValues: DefaultValues<ValuesOf<E>>;
  /**
   * For a form that edits a stored record. Its unedited fields follow `defaultValues`, so that saving
   * does not undo a change that someone else made meanwhile.
   */
  followsDefaults?: boolean;
  /** Completes or tidies the values before they are checked and sent. */
  prepare?: (values: ValuesOf<E>) => ValuesOf<E>;
  onSaved: (output: OutputOf<E>, values: ValuesOf<E>) => unknown;
  /** Returns true if it has dealt with the refusal. */
  onRefused?: (error: ApiError) => boolean;
}

/** A form for one endpoint, checked by the same schema as on the server. */
export function useWriteForm<E extends Endpoint>(
  write: Write<E>,
  { defaultValues, followsDefaults, prepare = values => values, onSaved, onRefused }: Options<E>,
): WriteForm<ValuesOf<E>> {
  const [failure, setFailure] = useState<string>();
  const [shownFields] = useState(() => new Set<string>());
  const defaultsJson = JSON.stringify(defaultValues);
  const saved = useRef({ values: defaultsJson, at: 0 });
  // A ref, because a second tap can arrive before the render that disables the button.
  const isSubmitting = useRef(false);
  const duplicateWarningTime = useRef(0);

  function reportUnshown(messages: Record<string, string>) {
    const unshown = Object.entries(messages).find(([name]) => !shownFields.has(name));
    setFailure(unshown?.[1]);
  }

  const form = useForm<ValuesOf<E>>({
    defaultValues,
    resolver(values) {
      const checked = checkInput(write.endpoint.input, prepare(values));
      const problems = 'problems' in checked ? Object.entries(checked.problems) : [];
      const messages = Object.fromEntries(
        problems.map(([name, problem]) => [name, translateProblem(problem)]),
      );
      reportUnshown(messages);
      if (problems.length === 0) return { values, errors: {} };
      const errors: FieldErrors<ValuesOf<E>> = {};
      for (const [name, message] of Object.entries(messages))
        set(errors, name || 'form', { type: 'schema', message });
      return { values: {}, errors };
    },
  });

  useEffect(() => {
    if (!followsDefaults || defaultsJson === saved.current.values) return;
    const parseValues = (json: string) => JSON.parse(json) as ValuesOf<E>;
    replaceDefaultValues(form, parseValues(saved.current.values), parseValues(defaultsJson));
    saved.current.values = defaultsJson;
  }, [form, followsDefaults, defaultsJson]);

  const hasUnsavedChanges = () => JSON.stringify(form.getValues()) !== saved.current.values;

  function showRefusal(error: unknown) {
    if (error instanceof ApiError && onRefused?.(error)) return;
    if (isRefusal(error, 'keyReused')) {
      duplicateWarningTime.current = Date.now();
      return setFailure(translator.t('common.savedEarlier'));
    }
    const fields = error instanceof ApiError ? error.fields : {};
    if (Object.keys(fields).length === 0) return setFailure(describeFailure(error));
    reportUnshown(fields);
    for (const [name, message] of Object.entries(fields)) {
      if (shownFields.has(name))
        form.setError(
          name as FieldPath<ValuesOf<E>>,
          { type: 'server', message },
          { shouldFocus: true },
        );
    }
  }

  const validateAndSend = form.handleSubmit(async enteredValues => {
    const wasJustSaved = !hasUnsavedChanges() && Date.now() - saved.current.at < SECOND_TAP_MS;
    if (isSubmitting.current || wasJustSaved) return;
    isSubmitting.current = true;
    try {
      const values = prepare(enteredValues);
      const output = await write.runAsRetry(values);
      saved.current = { values: JSON.stringify(form.getValues()), at: Date.now() };
      await onSaved(output, values);
    } catch (error) {
      showRefusal(error);
    } finally {
      isSubmitting.current = false;
    }
  });

  function submit() {
    const wasJustWarned = Date.now() - duplicateWarningTime.current < SECOND_TAP_MS;
    if (!wasJustWarned) void validateAndSend();
  }

  return { ...form, submit, failure, shownFields, hasUnsavedChanges };
}
