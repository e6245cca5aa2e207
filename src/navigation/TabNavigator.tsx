import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createShowTabAction,
  NEW_LARGE_GOAL,
  type RootScreenProps,
  type TabParamList,
} from './routes';
import { useActions } from '../application/PlannerContext';
import type { MenuItem } from '../components/common/MenuCard';
import { hideToast } from '../components/common/toast';
import { TabBar } from '../components/layout/TabBar';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyInfoScreen } from '../screens/myInfo/MyInfoScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TreeScreen } from '../screens/tree/TreeScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Tree', icon: 'git-network', component: TreeScreen },
  { name: 'Today', icon: 'checkbox', component: TodayScreen },
  { name: 'MyInfo', icon: 'person', component: MyInfoScreen },
] as const;

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>) {
  const { t } = useTranslation();
  const { showToday, subscribeToReminderOpen } = useActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useEffect(
    () =>
      subscribeToReminderOpen(() => {
        showToday();
        navigation.dispatch(createShowTabAction('Today'));
      }),
    [navigation, showToday, subscribeToReminderOpen],
  );

  function renderTabBar({ state, navigation: tabNavigation }: BottomTabBarProps) {
    const tabs = TABS.map(({ name, icon }, index) => ({
      label: t(`tabs.${name}`),
      icon: index === state.index ? icon : (`${icon}-outline` as const),
      isSelected: index === state.index,
      onPress: () => {
        if (name === 'Today') showToday();
        // useScrollToTop listens for this event.
        tabNavigation.emit({
          type: 'tabPress',
          target: state.routes[index]?.key,
          canPreventDefault: true,
        });
        tabNavigation.navigate(name);
      },
    }));
    const menuItems: MenuItem[] = [
      {
        label: t('addMenu.dailyGoal'),
        icon: 'checkbox-outline',
        onPress: () => {
          showToday();
          tabNavigation.navigate('Today', { focusRequestedAt: Date.now() });
        },
      },
      {
        label: t('levels.large'),
        icon: 'flag-outline',
        onPress: () => navigation.navigate('GoalEditor', NEW_LARGE_GOAL),
      },
      {
        label: t('addMenu.template'),
        icon: 'albums-outline',
        onPress: () => navigation.navigate('Templates'),
      },
    ];
    return (
      <TabBar
        tabs={tabs}
        menuItems={menuItems}
        isMenuOpen={isMenuOpen}
        onMenuOpenChange={(isOpen) => {
          if (isOpen) hideToast();
          setIsMenuOpen(isOpen);
        }}
      />
    );
  }

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children }) => (
        <View style={styles.screen} aria-hidden={isMenuOpen} collapsable={false}>
          {children}
        </View>
      )}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
