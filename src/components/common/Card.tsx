import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { selectStyles } from '../../theme/selectStyles';
import { createThemedStyles } from '../../theme/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.segment, styles.first, styles.last, styles.card, style]} />
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({ isFirst, isLast, style, ...viewProps }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[selectStyles(styles, 'segment', { first: isFirst, last: isLast }), style]}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  card: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
