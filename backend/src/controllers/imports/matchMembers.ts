import type { StatementTransaction } from '@benchpot/domain/contract/imports';
import type { PaymentRow } from '../../db/tables/money';
import type { MemberRow } from '../../db/tables/teams';
import type { FingerprintedTransaction } from '../../services/bankStatements/fingerprints';
import { groupBy } from '../../support/groupBy';
import { getEarliestTransferDate } from './assignClaims';
import type { ImportedLine } from './history';
import { createNameMatcher } from './matchNames';

type Match = NonNullable<StatementTransaction['match']>;

export interface MatchSources {
  members: readonly (Pick<MemberRow, 'id' | 'name' | 'paymentReferences'> & {
    creditCents: number;
  })[];
  importedLines: readonly ImportedLine[];
  claims: readonly PaymentRow[];
}

const createMatch = (memberId: string, basis: Match['basis'], isCertain = false): Match => ({
  memberId,
  basis,
  isCertain,
  claimedCents: null,
});

/** Banks change the case of a reference, and insert spaces anywhere in it. */
function createReferenceMatcher(members: MatchSources['members']) {
  const memberIdsByReference = new Map(
    members.flatMap(({ id, paymentReferences }) =>
      paymentReferences.map(reference => [reference, id]),
    ),
  );
  const lengths = [...new Set([...memberIdsByReference.keys()].map(reference => reference.length))];
  return function findReferencedMemberIds(text: string) {
    const compactText = text.toUpperCase().replace(/[^A-Z\d]/g, '');
    const memberIds = [...compactText.matchAll(/RF\d\d/g)].flatMap(({ index }) =>
      lengths.flatMap(
        length => memberIdsByReference.get(compactText.slice(index, index + length)) ?? [],
      ),
    );
    return [...new Set(memberIds)];
  };
}

/** Maps each account to the members for whom it has paid. A reversal undoes that knowledge. */
function indexAccounts(importedLines: readonly ImportedLine[]) {
  const payments = importedLines.filter(line => line.accountHash && !line.isReversed);
  return new Map(
    [...groupBy(payments, line => line.accountHash)].map(([accountHash, lines]) => [
      accountHash,
      [...new Set(lines.flatMap(line => line.memberId ?? []))],
    ]),
  );
}

const getOnlyId = (ids: readonly string[]) => (new Set(ids).size === 1 ? ids[0] : undefined);

/** Returns a function that matches a transaction by reference, account, claim or name, in that order. */
export function createMemberMatcher({ members, importedLines, claims }: MatchSources) {
  const findReferencedMemberIds = createReferenceMatcher(members);
  const findNamedMemberIds = createNameMatcher(members);
  const memberIdsByAccount = indexAccounts(importedLines);
  const creditByMember = new Map(members.map(member => [member.id, member.creditCents]));
  const claimsByAmount = groupBy(
    claims.map(claim => ({ ...claim, earliestDate: getEarliestTransferDate(claim) })),
    claim => claim.amountCents,
  );

  function findMatch({ name, text, accountHash, amountCents, date }: FingerprintedTransaction) {
    const [referencedId, ...otherReferencedIds] = findReferencedMemberIds(`${text} ${name}`);
    if (referencedId)
      return createMatch(referencedId, 'reference', otherReferencedIds.length === 0);

    const payerIds = findNamedMemberIds(name);
    const mentionedIds = findNamedMemberIds(text);
    const namedIds = [...mentionedIds, ...payerIds];
    const isNamed = (memberId: string) => namedIds.includes(memberId);

    const accountIds = memberIdsByAccount.get(accountHash) ?? [];
    const accountId = namedIds.find(id => accountIds.includes(id)) ?? accountIds[0];
    if (accountId) {
      // A parent pays for two children, and a player can pay for a teammate.
      const isCertain = accountIds.length === 1 && mentionedIds.every(id => id === accountId);
      return createMatch(accountId, 'account', isCertain);
    }

    const claimantIds = (claimsByAmount.get(amountCents) ?? [])
      .filter(claim => date >= claim.earliestDate)
      .map(claim => claim.memberId);
    const claimantId = getOnlyId(namedIds.length > 0 ? claimantIds.filter(isNamed) : claimantIds);
    if (claimantId) return createMatch(claimantId, 'claim');

    const namedId = getOnlyId(payerIds) ?? getOnlyId(mentionedIds);
    return namedId ? createMatch(namedId, 'name') : null;
  }

  return function matchMember(transaction: FingerprintedTransaction): Match | null {
    const match = findMatch(transaction);
    if (!match || transaction.amountCents > 0) return match;
    // Outgoing money can only be a pay-back, which needs enough credit and is always a guess.
    const hasEnoughCredit = (creditByMember.get(match.memberId) ?? 0) >= -transaction.amountCents;
    return hasEnoughCredit ? { ...match, isCertain: false } : null;
  };
}
