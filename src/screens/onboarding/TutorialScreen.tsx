import { useTranslation } from 'react-i18next';

import { IntroductionLayout } from './components/IntroductionLayout';
import { TutorialPager } from './components/TutorialPager';
import type { RootScreenProps } from '../../navigation/routes';

export function TutorialScreen({ navigation }: RootScreenProps<'Tutorial'>) {
  const { t } = useTranslation();
  const closeScreen = () => navigation.goBack();
  return (
    <IntroductionLayout action={{ label: t('common.close'), onPress: closeScreen }}>
      <TutorialPager finishLabel={t('common.done')} onFinish={closeScreen} />
    </IntroductionLayout>
  );
}
