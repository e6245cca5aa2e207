import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BackupCard } from './components/BackupCard';
import { PreferenceGroup } from './components/PreferenceGroup';
import { ProfileCard } from './components/ProfileCard';
import { ReminderCard } from './components/ReminderCard';
import { useActions, usePlannerState } from '../../application/PlannerContext';
import { selectProfile } from '../../application/selectors';
import { Card } from '../../components/common/Card';
import { MenuCard } from '../../components/common/MenuCard';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TabScreen, TabScrollView } from '../../components/layout/TabScreen';
import { THEME_PREFERENCES } from '../../domain/schemas';

export function MyInfoScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setTheme, setAiConsent } = useActions();
  const { theme, aiConsent } = usePlannerState(selectProfile);

  return (
    <TabScreen icon="person" title={t('tabs.MyInfo')}>
      <TabScrollView>
        <ProfileCard />
        <PreferenceGroup title={t('myInfo.theme')}>
          <SegmentedControl
            label={t('myInfo.theme')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              text: t(`myInfo.themes.${value}`),
            }))}
            value={theme}
            onChange={setTheme}
          />
        </PreferenceGroup>
        <PreferenceGroup title={t('reminder.title')}>
          <ReminderCard />
        </PreferenceGroup>
        <PreferenceGroup title={t('suggestions.title')}>
          <Card>
            <SwitchRow
              icon="sparkles-outline"
              label={t('myInfo.allowSuggestions')}
              value={aiConsent}
              onChange={(isOn) => (isOn ? navigation.navigate('AiConsent') : setAiConsent(false))}
            />
          </Card>
        </PreferenceGroup>
        <PreferenceGroup title={t('myInfo.data')} footer={t('myInfo.dataFooter')}>
          <BackupCard />
        </PreferenceGroup>
        <MenuCard
          items={[
            {
              icon: 'school-outline',
              label: t('myInfo.tutorial'),
              hasChevron: true,
              onPress: () => navigation.navigate('Tutorial'),
            },
            {
              icon: 'trash-outline',
              label: t('deleteAll.open'),
              isDestructive: true,
              onPress: () => navigation.navigate('DeleteAllData'),
            },
          ]}
        />
      </TabScrollView>
    </TabScreen>
  );
}
