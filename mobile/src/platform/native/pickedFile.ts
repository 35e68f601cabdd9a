import type { PickedFile } from '../files';

/** React Native's FormData reads a file part from its `uri`, and Android requires its `type`. */
export const createPickedFile = (part: {
  uri: string;
  name: string;
  type: string;
}): PickedFile => ({
  name: part.name,
  uri: part.uri,
  appendTo: (form, field) => form.append(field, part),
});
