import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ADD_BUTTON_SIZE, AddButton } from './AddButton';
import { TabButton, type TabButtonProps } from './TabButton';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { radii, spacing, TAB_BAR_HEIGHT, TAB_BAR_OVERHANG } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { MenuCard, type MenuItem } from '../common/MenuCard';

interface TabBarProps {
  tabs: readonly TabButtonProps[];
  menuItems: readonly MenuItem[];
  isMenuOpen: boolean;
  onMenuOpenChange: (isOpen: boolean) => void;
}

export function TabBar({ tabs, menuItems, isMenuOpen, onMenuOpenChange }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const menuBottom = useTabBarClearance();
  const closeMenu = () => onMenuOpenChange(false);
  useAndroidBack(isMenuOpen ? closeMenu : null);

  function closeMenuOnPress<Item extends { onPress: () => void }>(item: Item): Item {
    return {
      ...item,
      onPress: () => {
        closeMenu();
        item.onPress();
      },
    };
  }

  const tabButtons = tabs.map((tab) => <TabButton key={tab.label} {...closeMenuOnPress(tab)} />);
  const middleIndex = tabs.length / 2;

  return (
    <>
      {isMenuOpen && (
        <View style={styles.overlay}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={closeMenu}
            style={styles.scrim}
          />
          <MenuCard
            items={menuItems.map(closeMenuOnPress)}
            style={[styles.menu, { marginBottom: menuBottom }]}
          />
        </View>
      )}
      <View
        style={[styles.container, { height: TAB_BAR_OVERHANG + TAB_BAR_HEIGHT + insets.bottom }]}
      >
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          {tabButtons.slice(0, middleIndex)}
          <View style={styles.buttonGap} />
          {tabButtons.slice(middleIndex)}
        </View>
        <AddButton isMenuOpen={isMenuOpen} onPress={() => onMenuOpenChange(!isMenuOpen)} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  menu: { width: 260, boxShadow: `0 8px 24px ${colors.shadow}` },
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    position: 'absolute',
    top: TAB_BAR_OVERHANG,
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 20px ${colors.shadow}`,
  },
  buttonGap: { width: ADD_BUTTON_SIZE + spacing.xs },
}));
