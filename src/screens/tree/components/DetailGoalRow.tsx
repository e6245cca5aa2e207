import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoalTitle, type GoalRowProps } from './GoalTitle';
import { useActions } from '../../../application/PlannerContext';
import { IconButton } from '../../../components/common/IconButton';
import { ProgressSlider } from '../../../components/common/ProgressSlider';
import { useAreaColor } from '../../../hooks/useAreaAppearance';
import { spacing } from '../../../theme/metrics';
import { selectStyles } from '../../../theme/selectStyles';
import { createThemedStyles } from '../../../theme/ThemeContext';

export function DetailGoalRow({
  precedesDetailGoal,
  ...props
}: GoalRowProps & { precedesDetailGoal: boolean }) {
  const { goal, area, progress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { setGoalProgress } = useActions();
  const color = useAreaColor(area);

  return (
    <View style={styles.container}>
      <View style={selectStyles(styles, 'guideLine', { guideLineEnd: !precedesDetailGoal })} />
      <View style={styles.titleRow}>
        <GoalTitle {...props} style={styles.title} />
        <IconButton
          icon="ellipsis-horizontal"
          color="textSecondary"
          label={t('tree.menuLabel', { title: goal.title })}
          onPress={() => navigation.navigate('GoalMenu', { goalId: goal.id })}
        />
      </View>
      <View style={styles.slider}>
        <ProgressSlider
          label={t('tree.progressLabel', { title: goal.title })}
          value={progress}
          tint={color}
          onCommit={(value) => setGoalProgress(goal.id, value)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The indent also leaves a strip beside the sliders in which a drag scrolls the list.
  container: { paddingLeft: 50, paddingRight: spacing.xs },
  guideLine: {
    position: 'absolute',
    top: -1,
    bottom: 0,
    left: 26,
    width: 2,
    backgroundColor: colors.border,
  },
  guideLineEnd: { bottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs },
  title: { flex: 1, paddingVertical: spacing.sm },
  slider: { marginTop: -spacing.sm, paddingRight: spacing.md },
}));
