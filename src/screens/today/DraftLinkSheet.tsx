import { useActions, usePlannerState } from '../../application/PlannerContext';
import { BottomSheet } from '../../components/common/BottomSheet';
import { LinkPicker } from '../../components/planner/LinkPicker';
import type { RootScreenProps } from '../../navigation/routes';

export function DraftLinkSheet({ navigation }: RootScreenProps<'DraftLink'>) {
  const { setDraftLink } = useActions();
  const linkedGoalId = usePlannerState((state) => state.draftLinkedGoalId);
  const closeSheet = () => navigation.goBack();
  return (
    <BottomSheet onClose={closeSheet} hasList>
      <LinkPicker linkedGoalId={linkedGoalId} onChange={setDraftLink} onClose={closeSheet} />
    </BottomSheet>
  );
}
