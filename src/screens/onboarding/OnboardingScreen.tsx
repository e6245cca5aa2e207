import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IntroductionLayout } from './components/IntroductionLayout';
import { NameStep } from './components/NameStep';
import { TutorialPager } from './components/TutorialPager';
import { useActions, usePlannerState } from '../../application/PlannerContext';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { Confirmation } from '../../components/common/Confirmation';
import { Notice } from '../../components/common/Notice';
import { OverlayHost } from '../../components/common/OverlayHost';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useBackupPicker } from '../../hooks/useBackupPicker';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { completeOnboarding, loadPlanner } = useActions();
  const { isPicking, openPicker } = useBackupPicker();
  const isUnreadable = usePlannerState((state) => state.phase === 'unreadable');
  const [step, setStep] = useState<'tutorial' | 'name' | 'confirmStartOver'>('tutorial');
  const [name, setName] = useState('');
  const { isRunning, hasFailed, startTask } = useAsyncTask(() => completeOnboarding(name));
  const showTutorial = () => setStep('tutorial');
  const showNameStep = () => setStep('name');
  useAndroidBack(step === 'name' ? showTutorial : null);

  function submitName() {
    if (isUnreadable) setStep('confirmStartOver');
    else startTask();
  }

  const restoreButton = (
    <Button variant="text" label={t('backup.restore')} isBusy={isPicking} onPress={openPicker} />
  );
  const unreadableNotice = isUnreadable && (
    <Notice
      title={t('storage.readFailedTitle')}
      message={t('storage.readFailedMessage')}
      action={{ label: t('common.retry'), onPress: () => void loadPlanner() }}
    />
  );
  const startOverSheet = step === 'confirmStartOver' && (
    <BottomSheet onClose={showNameStep}>
      <Confirmation
        title={t('storage.startOverTitle')}
        message={t('storage.startOverMessage')}
        confirmLabel={t('storage.startOver')}
        isDestructive
        onConfirm={() => {
          showNameStep();
          startTask();
        }}
        onCancel={showNameStep}
      />
    </BottomSheet>
  );

  return (
    <OverlayHost overlay={startOverSheet}>
      <IntroductionLayout
        notice={unreadableNotice}
        action={
          step === 'tutorial'
            ? { label: t('tutorial.skip'), onPress: showNameStep }
            : { label: t('common.back'), onPress: showTutorial }
        }
      >
        {step === 'tutorial' ? (
          <TutorialPager
            finishLabel={t('tutorial.finish')}
            onFinish={showNameStep}
            firstCardAction={restoreButton}
          />
        ) : (
          <NameStep
            name={name}
            onNameChange={setName}
            onSubmit={submitName}
            isSaving={isRunning}
            hasSaveFailed={hasFailed}
            secondaryAction={restoreButton}
          />
        )}
      </IntroductionLayout>
    </OverlayHost>
  );
}
