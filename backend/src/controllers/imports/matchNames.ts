import { foldText } from '@benchpot/domain/rules/names';
import { groupBy } from '../../support/groupBy';

const FULL_NAME_SCORE = 3;
const INITIAL_AND_SURNAME_SCORE = 2;
const SINGLE_NAME_SCORE = 1;

// Banks write "Müller" as "MULLER" or "MUELLER".
const splitWords = (name: string) =>
  foldText(name)
    .replace(/([aou])e/g, '$1')
    .match(/\p{L}+/gu) ?? [];

function scoreName(memberWords: readonly string[], words: ReadonlySet<string>) {
  const [firstName = ''] = memberWords;
  if (memberWords.length === 1) return SINGLE_NAME_SCORE;
  if (words.has(firstName)) return FULL_NAME_SCORE;
  return words.has(firstName.charAt(0)) ? INITIAL_AND_SURNAME_SCORE : 0;
}

/** Returns a function that lists the ids of the members whom a text names best. */
export function createNameMatcher(members: readonly { id: string; name: string }[]) {
  const membersBySurname = groupBy(
    members.map(({ id, name }) => ({ id, words: splitWords(name) })),
    member => member.words.at(-1),
  );
  return function findNamedMemberIds(text: string) {
    const words = new Set<string>(splitWords(text));
    const candidates = [...words]
      .flatMap(word => membersBySurname.get(word) ?? [])
      .map(member => ({ id: member.id, score: scoreName(member.words, words) }));
    const bestScore = Math.max(SINGLE_NAME_SCORE, ...candidates.map(({ score }) => score));
    return candidates.filter(({ score }) => score === bestScore).map(({ id }) => id);
  };
}
