import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AreaField } from './AreaField';
import { ProgressField } from './ProgressField';
import { TextField } from '../../../components/common/TextField';
import type { GoalPosition } from '../../../domain/goals';
import { TEXT_RULES } from '../../../domain/text';
import type { GoalForm } from '../hooks/useGoalForm';

interface GoalFieldsProps extends GoalPosition {
  goalId?: string;
  form: GoalForm;
  titleRef: Ref<TextInput>;
}

export function GoalFields({ level, parentId, goalId, form, titleRef }: GoalFieldsProps) {
  const { t } = useTranslation();
  const { draft, hasSubmitted, updateDraft } = form;
  return (
    <>
      <TextField
        ref={titleRef}
        label={t('editor.title')}
        placeholder={t(`editor.titlePlaceholders.${level}`)}
        value={draft.title}
        onChangeText={(title) => updateDraft({ title })}
        rule={TEXT_RULES.title}
        emptyError={hasSubmitted ? t('editor.titleEmpty') : undefined}
        autoFocus={goalId === undefined}
        returnKeyType="done"
      />
      {level === 'large' && (
        <AreaField
          value={draft.area}
          hasSubmitted={hasSubmitted}
          onChange={(area) => updateDraft({ area })}
        />
      )}
      {level === 'detail' && (
        <ProgressField
          goalId={goalId}
          parentId={parentId}
          value={draft.progress}
          onChange={(progress) => updateDraft({ progress })}
        />
      )}
      <TextField
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
        rule={TEXT_RULES.note}
        multiline
      />
    </>
  );
}
