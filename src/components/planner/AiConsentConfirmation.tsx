import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from '../../application/PlannerContext';
import { Confirmation } from '../common/Confirmation';
import { Typography } from '../common/Typography';

interface AiConsentConfirmationProps {
  onAgreed: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function AiConsentConfirmation({
  onAgreed,
  onCancel,
  children,
}: AiConsentConfirmationProps) {
  const { t } = useTranslation();
  const { setAiConsent } = useActions();
  return (
    <Confirmation
      message={t('suggestions.consent')}
      confirmLabel={t('suggestions.agree')}
      onConfirm={() => {
        setAiConsent(true);
        onAgreed();
      }}
      onCancel={onCancel}
    >
      <Typography variant="caption" color="textSecondary">
        {t('suggestions.consentDetail')}
      </Typography>
      {children}
    </Confirmation>
  );
}
