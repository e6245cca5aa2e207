import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, usePlannerState } from '../../application/PlannerContext';
import { selectGoalNode } from '../../application/selectors';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { MenuCard } from '../../components/common/MenuCard';
import { SheetHeader } from '../../components/common/SheetHeader';
import { TextField } from '../../components/common/TextField';
import { RouteDismissal } from '../../components/layout/RouteDismissal';
import { LinkPicker } from '../../components/planner/LinkPicker';
import { StorageNotices } from '../../components/planner/StorageNotices';
import { findDailyGoal } from '../../domain/dailyGoals';
import type { DailyGoal } from '../../domain/schemas';
import { TEXT_RULES, validateText } from '../../domain/text';
import { useDailyGoalDeletion } from '../../hooks/useDailyGoalDeletion';
import { useEditorExit } from '../../hooks/useEditorExit';
import type { RootScreenProps } from '../../navigation/routes';

function DailyGoalEditor({ item, onClose }: { item: DailyGoal; onClose: () => void }) {
  const { t } = useTranslation();
  const { updateDailyGoal } = useActions();
  const deleteDailyGoal = useDailyGoalDeletion();
  const [text, setText] = useState(item.text);
  const [linkedGoalId, setLinkedGoalId] = useState(item.linkedGoalId);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isPickingLink, setIsPickingLink] = useState(false);
  const linkedTitle = usePlannerState((state) => selectGoalNode(state, linkedGoalId)?.goal.title);
  const exit = useEditorExit(text !== item.text || linkedGoalId !== item.linkedGoalId);
  const closePicker = () => setIsPickingLink(false);

  function saveChanges() {
    setHasSubmitted(true);
    if (validateText(text, TEXT_RULES.dailyGoal) !== null) return;
    exit.submitAndExit(() => updateDailyGoal(item, { text, linkedGoalId }));
  }

  const form = (
    <>
      <SheetHeader title={t('dailyEditor.title')} onClose={onClose} />
      <StorageNotices />
      <TextField
        label={t('dailyEditor.text')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveChanges}
        rule={TEXT_RULES.dailyGoal}
        emptyError={hasSubmitted ? t('dailyEditor.textEmpty') : undefined}
        returnKeyType="done"
      />
      <MenuCard
        items={[
          {
            icon: 'link',
            label: t('dailyEditor.link'),
            detail: linkedTitle ?? t('link.none'),
            hasChevron: true,
            onPress: () => setIsPickingLink(true),
          },
          {
            icon: 'trash-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => exit.runAndExit(() => deleteDailyGoal(item)),
          },
        ]}
      />
      <Button label={t('common.save')} onPress={saveChanges} />
    </>
  );

  return (
    <DiscardGuard exit={exit}>
      <BottomSheet onClose={isPickingLink ? closePicker : onClose} hasList={isPickingLink}>
        {isPickingLink ? (
          <LinkPicker
            linkedGoalId={linkedGoalId}
            onChange={setLinkedGoalId}
            onClose={closePicker}
          />
        ) : (
          form
        )}
      </BottomSheet>
    </DiscardGuard>
  );
}

export function DailyGoalEditorSheet({ route, navigation }: RootScreenProps<'DailyGoalEditor'>) {
  const item = usePlannerState((state) => findDailyGoal(state.data, route.params));
  return item ? (
    <DailyGoalEditor item={item} onClose={() => navigation.goBack()} />
  ) : (
    <RouteDismissal />
  );
}
