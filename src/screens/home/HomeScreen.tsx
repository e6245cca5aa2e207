import { useTranslation } from 'react-i18next';

import { AreaProgressCard } from './components/AreaProgressCard';
import { OverviewCard } from './components/OverviewCard';
import { TodayCard } from './components/TodayCard';
import { WeekCard } from './components/WeekCard';
import { usePlannerState } from '../../application/PlannerContext';
import { selectHasGoals } from '../../application/selectors';
import { Typography } from '../../components/common/Typography';
import { TabScreen, TabScrollView } from '../../components/layout/TabScreen';
import { EmptyPlanCard } from '../../components/planner/EmptyPlanCard';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { HEADING_FONT_SCALE } from '../../theme/typography';

export function HomeScreen() {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = usePlannerState((state) => state.today);
  const hasGoals = usePlannerState(selectHasGoals);
  const hasHistory = usePlannerState(
    (state) => Object.keys(state.data.dailyGoalsByMonth).length > 0,
  );

  return (
    <TabScreen
      icon="home"
      title={t('tabs.Home')}
      headerActions={
        <Typography
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={HEADING_FONT_SCALE}
        >
          {formatDate(today, 'shortDay')}
        </Typography>
      }
    >
      <TabScrollView>
        <OverviewCard />
        {!hasGoals && <EmptyPlanCard />}
        <TodayCard />
        {hasGoals && <AreaProgressCard />}
        {hasHistory && <WeekCard today={today} />}
      </TabScrollView>
    </TabScreen>
  );
}
