import { pickCandidates } from '@benchpot/domain/rules/duties';
import { useState } from 'react';
import { useDutyCandidates, type CandidatesKey } from '../../api/duties';

/** What the user changed for one duty. */
interface Draft {
  assigneeCount?: number;
  selection?: 'suggestion' | string[];
}

interface Defaults {
  assigneeCount: number;
  /** Selects the suggestion for a duty that nobody has yet. */
  startsWithSuggestion: boolean;
}

/** Who is ticked for `dutyKey`: its current assignees, the fair suggestion, or a manual choice. */
export function useAssigneeSelection(dutyKey: CandidatesKey, defaults: Defaults) {
  const candidates = useDutyCandidates(dutyKey);
  const [drafts, setDrafts] = useState<Record<string, Draft>>({});
  const draftKey = JSON.stringify(dutyKey);
  const draft = drafts[draftKey] ?? {};
  const updateDraft = (changes: Draft) =>
    setDrafts({ ...drafts, [draftKey]: { ...draft, ...changes } });

  const assigneeCount = draft.assigneeCount ?? defaults.assigneeCount;
  const assignedIds = candidates.data?.assignedMemberIds ?? [];
  const suggestions = pickCandidates(candidates.data?.items ?? [], assigneeCount);
  const initialSelection =
    defaults.startsWithSuggestion && assignedIds.length === 0 ? 'suggestion' : assignedIds;
  const selection = draft.selection ?? initialSelection;
  const isSuggestion = selection === 'suggestion';
  const memberIds = isSuggestion ? suggestions.map(candidate => candidate.memberId) : selection;

  return {
    candidates,
    memberIds,
    isSuggestion,
    assigneeCount,
    setAssigneeCount: (count: number) => updateDraft({ assigneeCount: count }),
    selectSuggestion: () => updateDraft({ selection: 'suggestion' }),
    setMemberSelected(memberId: string, isSelected: boolean) {
      const otherIds = memberIds.filter(id => id !== memberId);
      updateDraft({ selection: isSelected ? [...otherIds, memberId] : otherIds });
    },
  };
}
