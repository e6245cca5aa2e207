import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <EmptyState
        icon="construct"
        title={t('renderError.title')}
        message={t('renderError.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.screen },
}));
