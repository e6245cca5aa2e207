import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectGoalTree } from '../../../application/selectors';
import { Icon } from '../../../components/common/Icon';
import { PressableRow } from '../../../components/common/PressableRow';
import { Typography } from '../../../components/common/Typography';
import { listCompletedRoots } from '../../../domain/treeRows';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

export function CompletedHeader({ isExpanded }: { isExpanded: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { toggleCompletedSection } = useActions();
  const count = usePlannerState((state) => listCompletedRoots(selectGoalTree(state), state).length);
  const label = t('tree.completed', { count });
  return (
    <PressableRow
      label={label}
      aria-expanded={isExpanded}
      onPress={toggleCompletedSection}
      style={[styles.header, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name="trophy" size={18} />
      <Typography variant="label" style={styles.label}>
        {label}
      </Typography>
      <Icon
        name={isExpanded ? 'chevron-down' : 'chevron-forward'}
        size={18}
        color="textSecondary"
      />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  label: { flex: 1 },
});
