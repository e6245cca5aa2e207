import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectProfile } from '../../../application/selectors';
import { Card } from '../../../components/common/Card';
import { GradientSurface } from '../../../components/common/GradientSurface';
import { Icon } from '../../../components/common/Icon';
import { PressableRow } from '../../../components/common/PressableRow';
import { Typography } from '../../../components/common/Typography';
import { truncateText } from '../../../domain/text';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { radii, spacing } from '../../../theme/metrics';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const { name, createdAt } = usePlannerState(selectProfile);

  return (
    <Card>
      <PressableRow
        label={t('name.editLabel', { name })}
        onPress={() => navigation.navigate('NameEditor')}
        style={styles.row}
      >
        <GradientSurface style={styles.initial}>
          <Typography variant="heading" color="onHero" allowFontScaling={false}>
            {truncateText(name, 1).toUpperCase()}
          </Typography>
        </GradientSurface>
        <View style={styles.text}>
          <Typography variant="title">{name}</Typography>
          <Typography variant="caption" color="textSecondary">
            {t('myInfo.since', { month: formatDate(createdAt, 'month') })}
          </Typography>
        </View>
        <Icon name="pencil" size={18} />
      </PressableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  initial: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  text: { flex: 1, gap: 2 },
});
