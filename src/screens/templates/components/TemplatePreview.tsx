import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Typography } from '../../../components/common/Typography';
import type { PlanTemplate } from '../../../domain/templates';
import { useAreaColor } from '../../../hooks/useAreaAppearance';
import { spacing } from '../../../theme/metrics';

export function TemplatePreview({ template }: { template: PlanTemplate }) {
  const { t } = useTranslation();
  const color = useAreaColor(template.area);
  return (
    <Card style={styles.card}>
      <View style={styles.section}>
        <SectionTitle>{t('templates.preview')}</SectionTitle>
        <Typography variant="chip" color="textSecondary">
          {template.note}
        </Typography>
      </View>
      {template.middleGoals.map(({ title, detailTitles }) => (
        <View key={title}>
          <Divider />
          <View style={styles.section}>
            <Typography role="heading" variant="label" tint={color}>
              {title}
            </Typography>
            {detailTitles.map((detailTitle) => (
              <View key={detailTitle} style={styles.detail}>
                <Icon name="ellipse-outline" size={14} tint={color} />
                <Typography variant="chip" style={styles.detailTitle}>
                  {detailTitle}
                </Typography>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  section: { gap: spacing.sm, paddingVertical: 14 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detailTitle: { flex: 1 },
});
