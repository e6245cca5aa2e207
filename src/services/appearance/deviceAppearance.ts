import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemAppearance } from './SystemAppearance';

export const deviceAppearance: SystemAppearance = {
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    return setBackgroundColorAsync(backgroundColor);
  },
};
