import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Typography } from './Typography';
import { spacing } from '../../theme/metrics';
import { FIXED_SHAPE_FONT_SCALE } from '../../theme/typography';

export function StatisticTiles({ tiles }: { tiles: readonly { label: string; value: number }[] }) {
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <Typography variant="heading" isCentered isNumeric>
            {value}
          </Typography>
          <Typography
            variant="small"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {label}
          </Typography>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: 10 },
});
