import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Typography } from './Typography';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

interface SheetHeaderProps {
  title: string;
  overline?: string;
  subtitle?: string;
  icon?: IconName;
  onClose: () => void;
}

export function SheetHeader({ title, overline, subtitle, icon, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titleRow}>
          {icon && <Icon name={icon} size={22} />}
          <View style={styles.text}>
            {overline && (
              <Typography variant="overline" color="textSecondary">
                {overline}
              </Typography>
            )}
            <Typography role="heading" variant="heading">
              {title}
            </Typography>
          </View>
        </View>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {subtitle && (
        <Typography variant="chip" color="textSecondary">
          {subtitle}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1, gap: 2 },
});
