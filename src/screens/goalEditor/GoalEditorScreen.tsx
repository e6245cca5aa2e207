import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { GoalFields } from './components/GoalFields';
import { ParentPath } from './components/ParentPath';
import { useGoalForm } from './hooks/useGoalForm';
import { usePlannerState } from '../../application/PlannerContext';
import { selectGoalNode } from '../../application/selectors';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { Notice } from '../../components/common/Notice';
import { OverlayHost } from '../../components/common/OverlayHost';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { DeleteGoalConfirmation } from '../../components/planner/DeleteGoalConfirmation';
import type { RootScreenProps } from '../../navigation/routes';

export function GoalEditorScreen({ route }: RootScreenProps<'GoalEditor'>) {
  const { goalId = null, level, parentId } = route.params;
  const { t } = useTranslation();
  const titleRef = useRef<TextInput>(null);
  const node = usePlannerState((state) => selectGoalNode(state, goalId));
  const form = useGoalForm({ level, parentId }, node);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const cancelDelete = () => setIsConfirmingDelete(false);
  const isNew = goalId === null;

  const deleteSheet = isConfirmingDelete && node && (
    <BottomSheet onClose={cancelDelete}>
      <DeleteGoalConfirmation node={node} exit={form.exit} onCancel={cancelDelete} />
    </BottomSheet>
  );
  const addAnotherButton = (
    <Button
      variant="secondary"
      icon="add"
      label={t('editor.saveAndAddAnother')}
      onPress={() => {
        form.saveAndReset();
        titleRef.current?.focus();
      }}
    />
  );

  return (
    <DiscardGuard exit={form.exit}>
      <OverlayHost overlay={deleteSheet}>
        <ModalScreen
          title={isNew ? t(`editor.newTitles.${level}`) : t(`editor.editTitles.${level}`)}
          closeLabel={form.lastAddedTitle === null ? t('common.cancel') : t('common.done')}
          onClose={form.close}
          headerAction={<Button isCompact label={t('common.save')} onPress={form.saveAndClose} />}
          footer={isNew && addAnotherButton}
        >
          {form.lastAddedTitle !== null && (
            <Notice
              icon="checkmark-circle"
              title={t('editor.added', { title: form.lastAddedTitle })}
            />
          )}
          <ParentPath parentId={parentId} />
          <GoalFields {...route.params} form={form} titleRef={titleRef} />
          {!isNew && (
            <Button
              variant="dangerSecondary"
              icon="trash-outline"
              label={t('editor.delete')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </ModalScreen>
      </OverlayHost>
    </DiscardGuard>
  );
}
