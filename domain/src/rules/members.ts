import { foldText } from './names';
import type { Role } from './permissions';

interface RoleHolder {
  id: string;
  role: Role;
}

export const isLastAdmin = (member: RoleHolder, activeMembers: readonly RoleHolder[]) =>
  member.role === 'admin' &&
  !activeMembers.some(other => other.role === 'admin' && other.id !== member.id);

const LIST_MARKER = /^(?:[-*•–]|\d+[.)])\s*/;

/**
 * Reads one name per line, without bullets or numbering. Only a single line is split at commas and
 * semicolons, so that "Visser, Daan" in a longer list stays one name.
 */
export function parseNameList(text: string): string[] {
  const lines = text.trim().split(/[\r\n]+/);
  const entries = lines.length > 1 ? lines : text.split(/[,;]/);
  return entries
    .map(entry => entry.trim().replace(LIST_MARKER, '').replace(/\s+/g, ' '))
    .filter(name => name !== '');
}

/** Those of `newNames` that occur in `existingNames` or earlier in `newNames`. */
export function listRepeatedNames(newNames: readonly string[], existingNames: readonly string[]) {
  const seenNames = new Set(existingNames.map(foldText));
  const repeatedNames = new Set<string>();
  for (const name of newNames) {
    if (seenNames.has(foldText(name))) repeatedNames.add(name);
    seenNames.add(foldText(name));
  }
  return [...repeatedNames];
}
