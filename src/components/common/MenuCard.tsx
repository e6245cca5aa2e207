import { Fragment } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { PressableRow } from './PressableRow';
import { Typography } from './Typography';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  detail?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

function MenuRow(item: MenuItem) {
  const colors = useColors();
  return (
    <PressableRow
      label={item.label}
      accessibilityHint={item.detail}
      onPress={item.onPress}
      disabled={item.isDisabled}
      aria-busy={item.isBusy}
      style={styles.row}
    >
      <Icon name={item.icon} color={item.isDestructive ? 'danger' : 'primary'} />
      <View style={styles.text}>
        <Typography color={item.isDestructive ? 'danger' : 'textPrimary'}>{item.label}</Typography>
        {item.detail && (
          <Typography variant="caption" color="textSecondary">
            {item.detail}
          </Typography>
        )}
      </View>
      {item.isBusy && <ActivityIndicator color={colors.primary} />}
      {item.hasChevron && !item.isBusy && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </PressableRow>
  );
}

interface MenuCardProps {
  /** A false entry is an item that does not apply. */
  items: readonly (MenuItem | false)[];
  style?: StyleProp<ViewStyle>;
}

export function MenuCard({ items, style }: MenuCardProps) {
  return (
    <Card style={style}>
      {items
        .filter((item) => item !== false)
        .map((item, index) => (
          <Fragment key={item.label}>
            {index > 0 && <Divider />}
            <MenuRow {...item} />
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: CONTROL_HEIGHT },
  text: { flex: 1, paddingVertical: spacing.sm },
});
