import { StyleSheet, View } from 'react-native';

import { useAreaAppearance } from '../../hooks/useAreaAppearance';
import { toTint } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';

export function AreaBadge({ area }: { area: string }) {
  const { label, icon, color } = useAreaAppearance(area);
  return (
    <View style={[styles.badge, { backgroundColor: toTint(color) }]}>
      <Icon name={icon} size={13} tint={color} />
      <Typography variant="small" tint={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

export function AreaIcon({ area }: { area: string }) {
  const { icon, color } = useAreaAppearance(area);
  return (
    <View style={[styles.icon, { backgroundColor: toTint(color) }]}>
      <Icon name={icon} size={18} tint={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.md,
  },
  label: { flexShrink: 1 },
  icon: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
