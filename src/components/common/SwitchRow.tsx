import { StyleSheet, Switch, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <Typography style={styles.label} aria-hidden>
        {label}
      </Typography>
      <Switch
        // Switch does not translate aria-* props.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.onHero}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: CONTROL_HEIGHT },
  label: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
  switch: { alignSelf: 'center' },
});
