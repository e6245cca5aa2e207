import { useTranslation } from 'react-i18next';

import type { GoalRowProps } from './GoalTitle';
import { Icon } from '../../../components/common/Icon';
import { PressableRow } from '../../../components/common/PressableRow';
import { Typography } from '../../../components/common/Typography';
import { radii, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { useAddChild } from '../hooks/useAddChild';

export function AddChildRow({ goal }: GoalRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { childLevel, openChildEditor } = useAddChild(goal);
  const label = t(`tree.firstChild.${childLevel}`);
  return (
    <PressableRow label={label} onPress={openChildEditor} style={styles.row}>
      <Icon name="add" size={18} />
      <Typography variant="chip" color="primary" style={styles.label}>
        {label}
      </Typography>
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.small,
  },
  label: { flexShrink: 1 },
}));
