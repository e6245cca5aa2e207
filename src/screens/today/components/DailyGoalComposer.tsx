import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import { selectGoalView } from '../../../application/selectors';
import { FieldError } from '../../../components/common/FieldError';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { InputBox } from '../../../components/common/InputBox';
import { LengthCounter } from '../../../components/common/LengthCounter';
import { PressableScale } from '../../../components/common/PressableScale';
import { LinkedGoalLabel } from '../../../components/planner/LinkedGoalLabel';
import { TEXT_RULES, validateText } from '../../../domain/text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTextError } from '../../../hooks/useTextError';
import type { TabParamList } from '../../../navigation/routes';
import { CONTROL_HEIGHT, radii, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';

export function DailyGoalComposer() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const navigation = useNavigation();
  const focusRequestedAt = useRoute<RouteProp<TabParamList, 'Today'>>().params?.focusRequestedAt;
  const { addDailyGoal, setDraftLink } = useActions();
  const link = usePlannerState((state) => selectGoalView(state, state.draftLinkedGoalId));
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const error = useTextError(text, TEXT_RULES.dailyGoal);

  useEffect(() => {
    if (focusRequestedAt === undefined) return;
    // The field can take focus only after its tab has been attached.
    const frameId = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frameId);
  }, [focusRequestedAt]);

  function submitText() {
    inputRef.current?.focus();
    if (validateText(text, TEXT_RULES.dailyGoal) !== null) return;
    if (!addDailyGoal({ text, linkedGoalId: link?.goal.id ?? null })) return;
    setText('');
    setDraftLink(null);
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.field}>
          <InputBox
            ref={inputRef}
            label={t('today.addField')}
            placeholder={isCompact ? t('today.shortAddField') : t('today.addField')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitText}
            hasError={error !== null}
            keepsFocus
            returnKeyType="done"
            trailing={
              <IconButton
                icon="link"
                label={t('link.choose')}
                onPress={() => navigation.navigate('DraftLink')}
              />
            }
          />
        </View>
        <PressableScale label={t('today.add')} onPress={submitText} style={styles.addButton}>
          <Icon name="arrow-up" size={22} color="onPrimary" />
        </PressableScale>
      </View>
      {error && (
        <FieldError
          message={error}
          trailing={<LengthCounter text={text} rule={TEXT_RULES.dailyGoal} />}
        />
      )}
      {link && (
        <View style={styles.link}>
          <LinkedGoalLabel title={link.goal.title} area={link.area} />
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('link.remove')}
            onPress={() => setDraftLink(null)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  addButton: {
    width: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    marginBottom: -spacing.sm,
  },
}));
