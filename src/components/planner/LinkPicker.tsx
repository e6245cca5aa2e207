import { useTranslation } from 'react-i18next';

import { GoalPicker } from './GoalPicker';

interface LinkPickerProps {
  linkedGoalId: string | null;
  onChange: (linkedGoalId: string | null) => void;
  onClose: () => void;
}

export function LinkPicker({ linkedGoalId, onChange, onClose }: LinkPickerProps) {
  const { t } = useTranslation();

  function selectLink(goalId: string | null) {
    onChange(goalId);
    onClose();
  }

  return (
    <GoalPicker
      title={t('link.choose')}
      level="detail"
      selectedGoalId={linkedGoalId}
      onSelect={selectLink}
      onClear={() => selectLink(null)}
      onClose={onClose}
    />
  );
}
