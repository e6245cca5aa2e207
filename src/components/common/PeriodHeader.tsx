import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Typography } from './Typography';
import type { TextVariant } from '../../theme/typography';

interface PeriodHeaderProps {
  title: string;
  variant: TextVariant;
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

/** A day or month between two arrows. */
export function PeriodHeader(props: PeriodHeaderProps) {
  const { title, variant, previousLabel, nextLabel, hasNext, onStep } = props;
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <Typography
        role="heading"
        variant={variant}
        isCentered
        accessibilityLiveRegion="polite"
        style={styles.title}
      >
        {title}
      </Typography>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
