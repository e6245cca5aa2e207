import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectPlanSummary } from '../../../application/selectors';
import { GradientSurface } from '../../../components/common/GradientSurface';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { Typography } from '../../../components/common/Typography';
import { toDisplayPercent } from '../../../domain/progress';
import { getTextLength } from '../../../domain/text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

/** A longer name does not fit beside the ring in the display size. */
const MAX_DISPLAY_NAME_LENGTH = 7;
/** Scales with the text size, so that enlarged text moves the ring to its own line. */
const MIN_TEXT_WIDTH = 120;

function OverallRing({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompact = useIsCompact();
  const percent = toDisplayPercent(progress);
  return (
    <View accessible role="img" aria-label={t('home.overallLabel', { percent })}>
      <ProgressRing
        percent={percent}
        size={isCompact ? 100 : 124}
        strokeWidth={isCompact ? 9 : 11}
        tint={colors.heroAccent}
        trackColor={colors.heroTrack}
      >
        <Typography
          variant={isCompact ? 'heading' : 'display'}
          color="onHero"
          isNumeric
          allowFontScaling={false}
          style={!isCompact && styles.percent}
        >
          {t('common.percent', { value: percent })}
        </Typography>
        <Typography variant="caption" color="onHeroSecondary" allowFontScaling={false}>
          {t('home.overall')}
        </Typography>
      </ProgressRing>
    </View>
  );
}

export function OverviewCard() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const name = usePlannerState((state) => state.data.profile.name);
  const dayPeriod = usePlannerState((state) => state.dayPeriod);
  const summary = usePlannerState(selectPlanSummary);
  const { largeGoalCount, detailGoalCount, finishedDetailGoalCount } = summary;

  return (
    <GradientSurface style={styles.card}>
      <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <Typography variant="chip" color="onHeroSecondary">
          {t(`home.greetings.${dayPeriod}`)}
        </Typography>
        <Typography
          variant={getTextLength(name) > MAX_DISPLAY_NAME_LENGTH ? 'heading' : 'display'}
          color="onHero"
          style={styles.name}
        >
          {name}
        </Typography>
        <Typography variant="caption" color="onHeroSecondary">
          {largeGoalCount > 0 ? t('counts.large', { count: largeGoalCount }) : t('home.motto')}
        </Typography>
        {detailGoalCount > 0 && (
          <Typography variant="caption" color="onHeroSecondary">
            {t('home.detailsDone', { count: detailGoalCount, doneCount: finishedDetailGoalCount })}
          </Typography>
        )}
      </View>
      <OverallRing progress={summary.overallProgress} />
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.screen,
  },
  text: { flex: 1 },
  name: { marginBottom: spacing.sm },
  percent: { fontSize: 28, lineHeight: 32 },
});
