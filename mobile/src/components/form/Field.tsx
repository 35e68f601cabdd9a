import { useEffect, type ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { LinkButton, type Action } from '../ui/Button';
import { ErrorText } from '../ui/Callout';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { WriteForm } from './useWriteForm';

interface Caption {
  label: string;
  hint?: string;
  /** A link at the right of the label. */
  action?: Action | false;
  /** Shares a row with another field. */
  grow?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends Caption {
  form: WriteForm<Values>;
  name: FieldPath<Values>;
}

/** Ties a control to a form's value. Whoever calls this shows the error. */
export function useField<Values extends FieldValues>(
  { control, shownFields }: WriteForm<Values>,
  name: FieldPath<Values>,
) {
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  const { field, fieldState } = useController({ control, name });
  const held = field as { value: unknown; onChange: (value: unknown) => void };
  return { ...field, ...held, error: fieldState.error?.message };
}

/** A label above a control, and its error or hint under it. */
export function Field({
  label,
  hint,
  action,
  grow,
  error,
  children,
}: Caption & { error?: string; children: ReactNode }) {
  return (
    <Stack gap={6} grow={grow}>
      <Inline>
        <Text variant="label" colour="ink" grow>
          {label}
        </Text>
        {action && <LinkButton {...action} />}
      </Inline>
      {children}
      <ErrorText message={error} />
      {!error && !!hint && <Text variant="detail">{hint}</Text>}
    </Stack>
  );
}
