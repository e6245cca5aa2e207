import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useActions } from '../application/PlannerContext';
import { getNextMidnight } from '../domain/dates';

/** Loads the planner, and keeps the date and the reminder current while the app runs. */
export function useAppLifecycle(): void {
  const { loadPlanner, refreshToday, handleForeground } = useActions();

  useEffect(() => {
    void loadPlanner();
  }, [loadPlanner]);

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function restartMidnightTimer() {
      clearTimeout(midnightTimer);
      refreshToday();
      const now = new Date();
      const delayMs = getNextMidnight(now).getTime() - now.getTime();
      midnightTimer = setTimeout(restartMidnightTimer, delayMs);
    }

    restartMidnightTimer();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      restartMidnightTimer();
      void handleForeground();
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [refreshToday, handleForeground]);
}
