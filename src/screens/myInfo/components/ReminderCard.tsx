import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderStatus } from './ReminderStatus';
import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectProfile } from '../../../application/selectors';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { Typography } from '../../../components/common/Typography';
import { INACTIVITY_DAY_OPTIONS } from '../../../domain/reminder';
import { spacing } from '../../../theme/metrics';

export function ReminderCard() {
  const { t } = useTranslation();
  const { setRemindersEnabled, setInactivityDays, openNotificationSettings } = useActions();
  const { remindersEnabled, inactivityDays } = usePlannerState(selectProfile);
  const fault = usePlannerState((state) => state.reminderFault);
  // The switch stays on while the system's permission prompt is open, and reverts on a denial.
  const [isRequesting, setIsRequesting] = useState(false);

  async function changeEnabled(isEnabled: boolean) {
    setIsRequesting(isEnabled);
    await setRemindersEnabled(isEnabled);
    setIsRequesting(false);
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        icon="notifications-outline"
        label={t('reminder.toggle')}
        value={remindersEnabled || isRequesting}
        onChange={(isEnabled) => void changeEnabled(isEnabled)}
      />
      {fault && (
        <Notice title={t(`reminder.${fault}.title`)} message={t(`reminder.${fault}.message`)} />
      )}
      {fault === 'permissionDenied' && (
        <View style={styles.settingsButton}>
          <Button
            variant="secondary"
            icon="settings-outline"
            label={t('reminder.openSettings')}
            onPress={() => void openNotificationSettings()}
          />
        </View>
      )}
      <View style={styles.days}>
        <Typography variant="caption" color="textSecondary">
          {t('reminder.days')}
        </Typography>
        <SegmentedControl<number>
          label={t('reminder.days')}
          options={INACTIVITY_DAY_OPTIONS.map((count) => ({
            value: count,
            text: String(count),
            label: t('counts.day', { count }),
          }))}
          value={inactivityDays}
          onChange={setInactivityDays}
        />
        {!fault && <ReminderStatus />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 14 },
  settingsButton: { marginBottom: spacing.md },
  days: { gap: spacing.sm },
});
