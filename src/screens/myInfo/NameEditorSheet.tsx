import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, usePlannerState } from '../../application/PlannerContext';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { SheetHeader } from '../../components/common/SheetHeader';
import { NameField } from '../../components/planner/NameField';
import { TEXT_RULES, validateText } from '../../domain/text';
import { useEditorExit } from '../../hooks/useEditorExit';
import type { RootScreenProps } from '../../navigation/routes';

export function NameEditorSheet({ navigation }: RootScreenProps<'NameEditor'>) {
  const { t } = useTranslation();
  const { setName } = useActions();
  const savedName = usePlannerState((state) => state.data.profile.name);
  const [draftName, setDraftName] = useState(savedName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const exit = useEditorExit(draftName !== savedName);
  const closeSheet = () => navigation.goBack();

  function saveName() {
    setHasSubmitted(true);
    if (validateText(draftName, TEXT_RULES.name) !== null) return;
    exit.submitAndExit(() => setName(draftName));
  }

  return (
    <DiscardGuard exit={exit}>
      <BottomSheet onClose={closeSheet} hasAutoFocus>
        <SheetHeader title={t('name.edit')} onClose={closeSheet} />
        <NameField
          value={draftName}
          onChangeText={setDraftName}
          onSubmitEditing={saveName}
          hasSubmitted={hasSubmitted}
        />
        <Button label={t('common.save')} onPress={saveName} />
      </BottomSheet>
    </DiscardGuard>
  );
}
