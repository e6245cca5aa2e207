import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes a sheet whose record no longer exists. An empty sheet would block every touch. */
export function RouteDismissal() {
  const navigation = useNavigation();
  useEffect(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
  return null;
}
