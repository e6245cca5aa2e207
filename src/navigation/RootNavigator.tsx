import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { usePlannerState } from '../application/PlannerContext';
import { hideToast } from '../components/common/toast';
import { CalendarSheet } from '../screens/calendar/CalendarSheet';
import { DailyGoalEditorSheet } from '../screens/dailyGoalEditor/DailyGoalEditorSheet';
import { GoalEditorScreen } from '../screens/goalEditor/GoalEditorScreen';
import { GoalMenuSheet } from '../screens/goalMenu/GoalMenuSheet';
import { AiConsentSheet } from '../screens/myInfo/AiConsentSheet';
import { DeleteAllDataSheet } from '../screens/myInfo/DeleteAllDataSheet';
import { NameEditorSheet } from '../screens/myInfo/NameEditorSheet';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { TutorialScreen } from '../screens/onboarding/TutorialScreen';
import { SuggestionSheet } from '../screens/suggestions/SuggestionSheet';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { DraftLinkSheet } from '../screens/today/DraftLinkSheet';
import { useColors, useThemeScheme } from '../theme/ThemeContext';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 200,
} as const;

export function RootNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const baseTheme = useThemeScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const isReady = usePlannerState((state) => state.phase === 'ready');

  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('appName') }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // On Android a toast would cover the buttons of the modal that opens.
        screenListeners={({ route }) => (route.name === 'Tabs' ? { blur: hideToast } : {})}
      >
        {isReady ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
            <Stack.Group screenOptions={{ presentation: 'modal' }}>
              <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
              <Stack.Screen name="Templates" component={TemplatesScreen} />
            </Stack.Group>
            <Stack.Screen
              name="Tutorial"
              component={TutorialScreen}
              options={{ presentation: 'fullScreenModal' }}
            />
            <Stack.Group screenOptions={SHEET_OPTIONS}>
              <Stack.Screen name="GoalMenu" component={GoalMenuSheet} />
              <Stack.Screen name="Suggestions" component={SuggestionSheet} />
              <Stack.Screen name="DailyGoalEditor" component={DailyGoalEditorSheet} />
              <Stack.Screen name="DraftLink" component={DraftLinkSheet} />
              <Stack.Screen name="Calendar" component={CalendarSheet} />
              <Stack.Screen name="NameEditor" component={NameEditorSheet} />
              <Stack.Screen name="AiConsent" component={AiConsentSheet} />
              <Stack.Screen name="DeleteAllData" component={DeleteAllDataSheet} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={{ animation: 'fade' }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
