import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePlannerState } from '../../application/PlannerContext';
import type { SystemAppearance } from '../../services/appearance/SystemAppearance';
import { COLORS } from '../../theme/colors';
import { ThemeContext } from '../../theme/ThemeContext';

interface ThemeProviderProps {
  systemAppearance: SystemAppearance;
  children: ReactNode;
}

export function ThemeProvider({ systemAppearance, children }: ThemeProviderProps) {
  const preference = usePlannerState((state) => state.data.profile.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const barStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void systemAppearance.applyTheme(preference, COLORS[colorScheme].background);
  }, [systemAppearance, preference, colorScheme]);

  return (
    <ThemeContext value={colorScheme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </ThemeContext>
  );
}
