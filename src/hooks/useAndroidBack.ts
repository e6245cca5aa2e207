import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back action instead of the navigator. Null disables the handler. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
