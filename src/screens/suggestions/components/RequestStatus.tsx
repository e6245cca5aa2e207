import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { SuggestionResult } from '../../../application/actions/suggestionActions';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { Typography } from '../../../components/common/Typography';
import { AiConsentConfirmation } from '../../../components/planner/AiConsentConfirmation';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

const FAILURE_ICONS = {
  offline: 'cloud-offline',
  failed: 'alert-circle',
  notConfigured: 'construct',
} as const;

interface RequestStatusProps {
  result: Exclude<SuggestionResult, { status: 'ready' }> | null;
  onRepeat: () => void;
  onClose: () => void;
}

function PendingRequest() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('suggestions.loading')}
      style={styles.pending}
    >
      <ActivityIndicator size="large" color={useColors().primary} aria-hidden />
      <Typography color="textSecondary" isCentered>
        {t('suggestions.loading')}
      </Typography>
    </View>
  );
}

export function RequestStatus({ result, onRepeat, onClose }: RequestStatusProps) {
  const { t } = useTranslation();
  const failure = result && result.status !== 'consentRequired' ? result.status : null;
  useAnnouncement(failure && t(`suggestions.${failure}.title`));

  if (result?.status === 'consentRequired') {
    return (
      <AiConsentConfirmation onAgreed={onRepeat} onCancel={onClose}>
        {result.isOffline && (
          <Notice
            icon="cloud-offline"
            title={t('suggestions.offline.title')}
            message={t('suggestions.offline.message')}
          />
        )}
      </AiConsentConfirmation>
    );
  }
  if (!failure) return <PendingRequest />;
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      title={t(`suggestions.${failure}.title`)}
      message={t(`suggestions.${failure}.message`)}
    >
      {failure === 'notConfigured' ? (
        <Button variant="secondary" label={t('common.ok')} onPress={onClose} />
      ) : (
        <Button icon="refresh" label={t('common.retry')} onPress={onRepeat} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  pending: { minHeight: 220, justifyContent: 'center', gap: spacing.lg },
});
