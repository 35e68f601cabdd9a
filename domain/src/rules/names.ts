const UNDECOMPOSED: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Text without case or accents, for searching and ordering alike on every device. */
export const foldText = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđðıßæœþ]/g, letter => UNDECOMPOSED[letter] ?? letter)
    .trim();

export const matchesSearch = (text: string, search: string) =>
  foldText(text).includes(foldText(search));

export interface Named {
  name: string;
  /** Rises in the order in which members joined. */
  seq: number;
}

export function byName(a: Named, b: Named): number {
  const [first, second] = [foldText(a.name), foldText(b.name)];
  if (first === second) return a.seq - b.seq;
  return first < second ? -1 : 1;
}

const wordsOf = (name: string) => name.trim().split(/\s+/);
const firstLetter = (word = '') => [...word][0] ?? '';
const firstName = (name: string) => wordsOf(name)[0] ?? name;
const lastInitial = (name: string) => firstLetter(wordsOf(name).slice(1).pop());

export const initialsOf = (name: string) =>
  (firstLetter(firstName(name)) + lastInitial(name)).toUpperCase();

const withLastInitial = (name: string) =>
  lastInitial(name) ? `${firstName(name)} ${lastInitial(name)}.` : name;

/** Adds a full `label` and a `shortName` that tell namesakes apart: "Sam B.", or "Sam (2)". */
export function labelNamesakes<Member extends Named>(members: readonly Member[]) {
  const [sameFirst, sameInitial, sameName] = [firstName, withLastInitial, String].map(shorten => {
    const groups = new Map<string, Member[]>();
    return members.map(member => {
      const key = foldText(shorten(member.name));
      const group = groups.get(key) ?? [];
      groups.set(key, group);
      group.push(member);
      return group;
    });
  });
  return members.map((member, index) => {
    const earlier = sameName?.[index]?.filter(other => other.seq < member.seq).length ?? 0;
    const label = earlier > 0 ? `${member.name} (${earlier + 1})` : member.name;
    let shortName = label;
    if (sameInitial?.[index]?.length === 1) shortName = withLastInitial(member.name);
    if (sameFirst?.[index]?.length === 1) shortName = firstName(member.name);
    return { ...member, label, shortName };
  });
}

/** True for equal names, and when one name is the other's first name. Takes folded names. */
const isSameName = (a: string, b: string) => a === b || a === firstName(b) || firstName(a) === b;

/**
 * Pairs a member without an account (`source`) with the account that joined later under the same
 * name (`target`). A member with more than one match is omitted.
 */
export function findDuplicateMembers<Member extends Named & { hasAccount: boolean }>(
  members: readonly Member[],
) {
  const entries = members.map(member => ({ member, name: foldText(member.name) }));
  const sources = entries.filter(({ member }) => !member.hasAccount);
  const targets = entries.filter(({ member }) => member.hasAccount);
  const pairs = sources.flatMap(source =>
    targets
      .filter(
        target => target.member.seq > source.member.seq && isSameName(source.name, target.name),
      )
      .map(target => ({ source: source.member, target: target.member })),
  );
  return pairs.filter(
    ({ source, target }) =>
      pairs.filter(pair => pair.source === source || pair.target === target).length === 1,
  );
}
