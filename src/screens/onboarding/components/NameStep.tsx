import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { GradientSurface } from '../../../components/common/GradientSurface';
import { Notice } from '../../../components/common/Notice';
import { Typography } from '../../../components/common/Typography';
import { NameField } from '../../../components/planner/NameField';
import { TEXT_RULES, validateText } from '../../../domain/text';
import { spacing } from '../../../theme/metrics';

interface NameStepProps {
  name: string;
  onNameChange: (name: string) => void;
  /** Called only with a valid name. */
  onSubmit: () => void;
  isSaving: boolean;
  hasSaveFailed: boolean;
  secondaryAction: ReactNode;
}

export function NameStep(props: NameStepProps) {
  const { name, onNameChange, onSubmit, isSaving, hasSaveFailed, secondaryAction } = props;
  const { t } = useTranslation();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitName() {
    setHasSubmitted(true);
    if (validateText(name, TEXT_RULES.name) === null) onSubmit();
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <GradientSurface style={styles.question}>
        <Typography role="heading" variant="heading" color="onHero">
          {t('name.question')}
        </Typography>
        <Typography variant="chip" color="onHeroSecondary">
          {t('name.explanation')}
        </Typography>
      </GradientSurface>
      <NameField
        value={name}
        onChangeText={onNameChange}
        onSubmitEditing={submitName}
        hasSubmitted={hasSubmitted}
      />
      {hasSaveFailed && (
        <Notice title={t('name.saveFailed')} message={t('storage.writeFailedMessage')} />
      )}
      <View style={styles.actions}>
        <Button label={t('name.submit')} isBusy={isSaving} onPress={submitName} />
        {secondaryAction}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  question: { gap: spacing.sm, marginBottom: spacing.xl, padding: spacing.xl },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
});
