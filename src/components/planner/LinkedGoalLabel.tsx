import { StyleSheet, View } from 'react-native';

import { useAreaColor } from '../../hooks/useAreaAppearance';
import { spacing } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';

export function LinkedGoalLabel({ title, area }: { title: string; area: string }) {
  const color = useAreaColor(area);
  return (
    <View style={styles.row}>
      <Icon name="link" size={15} tint={color} />
      <Typography variant="caption" tint={color} style={styles.title}>
        {title}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
