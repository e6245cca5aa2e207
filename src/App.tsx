import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createPlanner } from './application/createPlanner';
import { PlannerContext, usePlannerState } from './application/PlannerContext';
import { ICON_FONT_ASSETS } from './components/common/Icon';
import { OverlayHost } from './components/common/OverlayHost';
import { ToastHost } from './components/common/ToastHost';
import { ThemeProvider } from './components/layout/ThemeProvider';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ImportSheet } from './screens/backup/ImportSheet';
import { LoadingScreen } from './screens/startup/LoadingScreen';
import { RenderErrorScreen } from './screens/startup/RenderErrorScreen';
import type { Services } from './services/Services';
import { FONT_ASSETS } from './theme/typography';

function AppContent() {
  useAppLifecycle();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isPlannerLoading = usePlannerState((state) => state.phase === 'loading');
  const pendingBackup = usePlannerState((state) => state.pendingBackup);
  // A font that failed to load must not lock users out of their data.
  const isLoading = isPlannerLoading || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return <LoadingScreen />;
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      {/* Not a route: iOS cannot present a modal while the file picker is closing. */}
      <OverlayHost overlay={pendingBackup && <ImportSheet backup={pendingBackup} />}>
        <RootNavigator />
      </OverlayHost>
      <ToastHost />
    </ErrorBoundary>
  );
}

/** Requires a safe area provider above it. */
export function App({ services }: { services: Services }) {
  const [planner] = useState(() => createPlanner(services, randomUUID));
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <PlannerContext value={planner}>
          <ThemeProvider systemAppearance={services.systemAppearance}>
            <AppContent />
          </ThemeProvider>
        </PlannerContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
