import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectPlanSummary } from '../../../application/selectors';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { PressableRow } from '../../../components/common/PressableRow';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Typography } from '../../../components/common/Typography';
import { AreaIcon } from '../../../components/planner/AreaBadge';
import { toDisplayPercent, type AreaProgress } from '../../../domain/progress';
import { useAreaAppearance } from '../../../hooks/useAreaAppearance';
import { createShowTabAction } from '../../../navigation/routes';
import { spacing } from '../../../theme/metrics';

function AreaRow({ area, progress }: AreaProgress) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showArea } = useActions();
  const { label, color } = useAreaAppearance(area);
  const percent = toDisplayPercent(progress);
  return (
    <PressableRow
      label={t('common.withPercent', { name: label, percent })}
      accessibilityHint={t('home.areaHint')}
      style={styles.row}
      onPress={() => {
        showArea(area);
        navigation.dispatch(createShowTabAction('Tree'));
      }}
    >
      <AreaIcon area={area} />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Typography variant="label" style={styles.name}>
            {label}
          </Typography>
          <Typography variant="label" isNumeric>
            {t('common.percent', { value: percent })}
          </Typography>
        </View>
        <ProgressBar percent={percent} tint={color} />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </PressableRow>
  );
}

export function AreaProgressCard() {
  const { t } = useTranslation();
  const { areas } = usePlannerState(selectPlanSummary);
  return (
    <Card style={styles.card}>
      <SectionTitle>{t('home.areas')}</SectionTitle>
      {areas.map((areaProgress) => (
        <AreaRow key={areaProgress.area} {...areaProgress} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
