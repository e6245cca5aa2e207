import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddChildButton } from './AddChildButton';
import { GoalTitle, type GoalRowProps } from './GoalTitle';
import { CompletionPulse } from '../../../components/common/CompletionPulse';
import { Icon } from '../../../components/common/Icon';
import { PressableRow } from '../../../components/common/PressableRow';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { Typography } from '../../../components/common/Typography';
import { MAX_PROGRESS, type Goal } from '../../../domain/schemas';
import { useAreaColor } from '../../../hooks/useAreaAppearance';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { radii, spacing } from '../../../theme/metrics';
import { selectStyles } from '../../../theme/selectStyles';
import { createThemedStyles } from '../../../theme/ThemeContext';

const RING_SIZE = 22;
/** A longer title would wrap to more than two lines beside the button. */
const MAX_INLINE_TITLE_LENGTH = 30;

function SuggestButton({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <PressableRow
      label={t('tree.suggestLabel', { title: goal.title })}
      onPress={() => navigation.navigate('Suggestions', { goalId: goal.id })}
      style={styles.suggestTouchTarget}
    >
      <View style={styles.suggestPill}>
        <Icon name="sparkles" size={13} />
        <Typography variant="small" color="primary">
          {t('tree.suggest')}
        </Typography>
      </View>
    </PressableRow>
  );
}

export function MiddleGoalRow(props: GoalRowProps) {
  const { goal, area, progress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useAreaColor(area);
  const isStacked = useIsCompact() || goal.title.length > MAX_INLINE_TITLE_LENGTH;
  const isComplete = progress === MAX_PROGRESS;
  const ring = (
    <CompletionPulse isComplete={isComplete}>
      <ProgressRing percent={progress} size={RING_SIZE} strokeWidth={3.5} tint={color}>
        {isComplete && <Icon name="checkmark" size={12} tint={color} />}
      </ProgressRing>
    </CompletionPulse>
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <GoalTitle
          {...props}
          leading={ring}
          style={selectStyles(styles, 'title', { stackedTitle: isStacked })}
        >
          <Typography variant="caption" color="textSecondary" isNumeric>
            {t('common.percent', { value: progress })}
          </Typography>
        </GoalTitle>
        {!isStacked && <SuggestButton goal={goal} />}
        <AddChildButton parent={goal} />
      </View>
      {isStacked && (
        <View style={styles.stackedButton}>
          <SuggestButton goal={goal} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderTopWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  title: { flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: 10 },
  stackedTitle: { paddingBottom: 0 },
  stackedButton: { alignItems: 'flex-start', paddingLeft: spacing.lg + RING_SIZE + spacing.md },
  suggestTouchTarget: { justifyContent: 'center' },
  suggestPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
}));
