import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import {
  EMPTY_GOAL_DRAFT,
  isValidGoalDraft,
  type GoalDraft,
  type GoalPosition,
} from '../../../domain/goals';
import type { GoalNode } from '../../../domain/goalTree';
import { normalizeText } from '../../../domain/text';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { createShowTabAction } from '../../../navigation/routes';

function toDraft({ goal, area, progress }: GoalNode): GoalDraft {
  return { title: goal.title, note: goal.note, area, progress };
}

/** The form state of a new goal at `position`, or of `editedNode` if that is set. */
export function useGoalForm(position: GoalPosition, editedNode: GoalNode | undefined) {
  const navigation = useNavigation();
  const { addGoals, updateGoal } = useActions();
  const areaFilter = usePlannerState((state) => state.areaFilter);
  const [savedDraft, setSavedDraft] = useState(
    editedNode ? toDraft(editedNode) : { ...EMPTY_GOAL_DRAFT, area: areaFilter ?? '' },
  );
  const [draft, setDraft] = useState(savedDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [lastAddedTitle, setLastAddedTitle] = useState<string | null>(null);
  const hasChanges = !shallow(draft, savedDraft);
  const exit = useEditorExit(hasChanges);

  function saveDraft(): boolean {
    setHasSubmitted(true);
    if (!isValidGoalDraft(position.level, draft)) return false;
    return editedNode ? updateGoal(editedNode.goal.id, draft) : addGoals(position, [draft]);
  }

  function saveAndClose() {
    const hasNothingToSave = !hasChanges && (editedNode !== undefined || lastAddedTitle !== null);
    exit.submitAndExit(
      () => hasNothingToSave || saveDraft(),
      () => navigation.dispatch(createShowTabAction('Tree')),
    );
  }

  function saveAndReset() {
    // The second tap of a double tap finds the form that the first one has reset.
    if (!hasChanges && lastAddedTitle !== null) return;
    if (!saveDraft()) return;
    const nextDraft = { ...EMPTY_GOAL_DRAFT, area: draft.area };
    setSavedDraft(nextDraft);
    setDraft(nextDraft);
    setHasSubmitted(false);
    setLastAddedTitle(normalizeText(draft.title));
  }

  return {
    draft,
    hasSubmitted,
    lastAddedTitle,
    exit,
    updateDraft: (changes: Partial<GoalDraft>) =>
      setDraft((current) => ({ ...current, ...changes })),
    saveAndClose,
    saveAndReset,
    close: () => {
      if (lastAddedTitle === null) navigation.goBack();
      else navigation.dispatch(createShowTabAction('Tree'));
    },
  };
}

export type GoalForm = ReturnType<typeof useGoalForm>;
