import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useActions, usePlannerState } from '../../../application/PlannerContext';
import type { GoalView } from '../../../application/selectors';
import { playLightHaptic } from '../../../components/common/haptics';
import { Icon } from '../../../components/common/Icon';
import { PressableRow } from '../../../components/common/PressableRow';
import { Typography } from '../../../components/common/Typography';
import { toDisplayPercent } from '../../../domain/progress';
import { isBlankQuery } from '../../../domain/search';
import { spacing } from '../../../theme/metrics';

export interface GoalRowProps extends GoalView {
  isExpanded: boolean;
}

interface GoalTitleProps extends GoalRowProps {
  leading?: ReactNode;
  /** Shown below the title. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const NO_BREAK_SPACE = '\u00a0';
const TITLE_VARIANTS = { large: 'title', middle: 'label', detail: 'body' } as const;

/** The pressable part of a row. A press expands or edits the goal; a long press opens its menu. */
export function GoalTitle({
  goal,
  progress,
  isExpanded,
  leading,
  children,
  style,
}: GoalTitleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toggleExpansion, openSearchResult } = useActions();
  const isSearching = usePlannerState((state) => !isBlankQuery(state.searchQuery));
  const { id: goalId, level, parentId } = goal;
  const isExpandable = level !== 'detail' && !isSearching;

  function handlePress() {
    if (level === 'detail') navigation.navigate('GoalEditor', { goalId, level, parentId });
    else if (isSearching) openSearchResult(goalId);
    else toggleExpansion(goalId);
  }

  function openMenu() {
    playLightHaptic();
    navigation.navigate('GoalMenu', { goalId });
  }

  return (
    <PressableRow
      label={t('common.withPercent', { name: goal.title, percent: toDisplayPercent(progress) })}
      accessibilityHint={t(`levels.${level}`)}
      aria-expanded={isExpandable ? isExpanded : undefined}
      accessibilityActions={[{ name: 'longpress', label: t('tree.openMenu') }]}
      onAccessibilityAction={openMenu}
      onPress={handlePress}
      onLongPress={openMenu}
      style={[styles.row, style]}
    >
      {leading}
      <View style={styles.content}>
        <Typography variant={TITLE_VARIANTS[level]}>
          {goal.title}
          {isExpandable && (
            <>
              {NO_BREAK_SPACE}
              <Icon
                name={isExpanded ? 'chevron-down' : 'chevron-forward'}
                size={13}
                color="textSecondary"
              />
            </>
          )}
        </Typography>
        {isSearching && goal.note !== '' && (
          <Typography variant="caption" color="textSecondary" numberOfLines={2}>
            {goal.note}
          </Typography>
        )}
        {children}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: 2 },
});
