import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/common/BottomSheet';
import { SheetHeader } from '../../components/common/SheetHeader';
import { AiConsentConfirmation } from '../../components/planner/AiConsentConfirmation';
import type { RootScreenProps } from '../../navigation/routes';

export function AiConsentSheet({ navigation }: RootScreenProps<'AiConsent'>) {
  const { t } = useTranslation();
  const closeSheet = () => navigation.goBack();
  return (
    <BottomSheet onClose={closeSheet}>
      <SheetHeader icon="sparkles" title={t('suggestions.title')} onClose={closeSheet} />
      <AiConsentConfirmation onAgreed={closeSheet} onCancel={closeSheet} />
    </BottomSheet>
  );
}
