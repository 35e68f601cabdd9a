import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Makes `nextDefaults` the form's default values, and copies them to each field that is unedited. */
export function replaceDefaultValues<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  previousDefaults: Values,
  nextDefaults: Values,
) {
  for (const name of Object.keys(nextDefaults) as FieldPath<Values>[]) {
    const isEdited =
      JSON.stringify(form.getValues(name)) !== JSON.stringify(previousDefaults[name]);
    if (!isEdited) form.setValue(name, nextDefaults[name]);
  }
  form.resetDefaultValues(nextDefaults);
}
