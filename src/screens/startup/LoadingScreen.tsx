import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '../../components/common/BrandMark';
import { createThemedStyles } from '../../theme/ThemeContext';

/** Matches the splash screen, which normally covers it. */
export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={useStyles().screen}>
      <BrandMark size={96} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
