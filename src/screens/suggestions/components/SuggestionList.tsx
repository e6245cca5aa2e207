import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SuggestionRow } from './SuggestionRow';
import { useActions } from '../../../application/PlannerContext';
import { Button } from '../../../components/common/Button';
import { StorageNotices } from '../../../components/planner/StorageNotices';
import { EMPTY_GOAL_DRAFT } from '../../../domain/goals';
import type { GoalNode } from '../../../domain/goalTree';
import { reviewChoices, type SuggestionChoice } from '../../../domain/suggestions';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { EditorExit } from '../../../hooks/useEditorExit';

interface SuggestionListProps {
  parent: GoalNode;
  suggestions: readonly string[];
  exit: EditorExit;
  onEdit: () => void;
}

export function SuggestionList({ parent, suggestions, exit, onEdit }: SuggestionListProps) {
  const { t } = useTranslation();
  const { addGoals } = useActions();
  const [choices, setChoices] = useState(suggestions.map((text) => ({ text, isChecked: false })));
  const siblingTitles = parent.children.map(({ goal }) => goal.title);
  const reviewedChoices = reviewChoices(choices, siblingTitles);
  const checkedChoices = reviewedChoices.filter(({ isChecked }) => isChecked);
  useAnnouncement(t('suggestions.ready'));

  function updateChoice(changedIndex: number, changes: Partial<SuggestionChoice>) {
    if (changes.text !== undefined) onEdit();
    setChoices((current) =>
      current.map((choice, index) => (index === changedIndex ? { ...choice, ...changes } : choice)),
    );
  }

  function addCheckedChoices(): boolean {
    const drafts = checkedChoices.map(({ text }) => ({ ...EMPTY_GOAL_DRAFT, title: text }));
    return addGoals({ level: 'detail', parentId: parent.goal.id }, drafts);
  }

  return (
    <>
      <StorageNotices />
      {reviewedChoices.map((choice, index) => (
        <SuggestionRow
          key={index}
          position={index + 1}
          choice={choice}
          onChange={(changes) => updateChoice(index, changes)}
        />
      ))}
      <Button
        label={t('suggestions.add')}
        isDisabled={checkedChoices.length === 0 || checkedChoices.some(({ error }) => error)}
        onPress={() => exit.submitAndExit(addCheckedChoices)}
      />
    </>
  );
}
