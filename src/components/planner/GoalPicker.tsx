import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GoalPickerHeading, GoalPickerOption } from './GoalPickerRow';
import { NoSearchResults } from './NoSearchResults';
import { usePlannerState } from '../../application/PlannerContext';
import { selectGoalTree } from '../../application/selectors';
import type { GoalLevel } from '../../domain/schemas';
import { isBlankQuery, listPickerNodes } from '../../domain/search';
import { spacing } from '../../theme/metrics';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { SheetHeader } from '../common/SheetHeader';

interface GoalPickerProps {
  title: string;
  /** The level of the selectable goals. Their ancestors appear as headings. */
  level: GoalLevel;
  selectedGoalId: string | null;
  onSelect: (goalId: string) => void;
  /** If set, the list starts with a "No link" option. */
  onClear?: () => void;
  onClose: () => void;
}

/** The content of a `BottomSheet` with `hasList`. */
export function GoalPicker(props: GoalPickerProps) {
  const { title, level, selectedGoalId, onSelect, onClear, onClose } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const tree = usePlannerState(selectGoalTree);
  const nodes = listPickerNodes(tree, level, query);
  const hasNoOptions = nodes.length === 0 && isBlankQuery(query);

  return (
    <>
      <SheetHeader title={title} onClose={onClose} />
      {!hasNoOptions && <SearchField value={query} onChangeText={setQuery} />}
      <FlatList
        data={nodes}
        keyExtractor={({ goal }) => goal.id}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          onClear && selectedGoalId !== null && isBlankQuery(query) ? (
            <GoalPickerOption title={t('link.none')} isSelected={false} onPress={onClear} />
          ) : null
        }
        ListEmptyComponent={
          hasNoOptions ? (
            <EmptyState icon="link" title={t('link.emptyTitle')} message={t('link.emptyMessage')} />
          ) : (
            <NoSearchResults query={query} />
          )
        }
        renderItem={({ item: node }) =>
          node.goal.level === level ? (
            <GoalPickerOption
              title={node.goal.title}
              isSelected={node.goal.id === selectedGoalId}
              onPress={() => onSelect(node.goal.id)}
            />
          ) : (
            <GoalPickerHeading node={node} />
          )
        }
      />
    </>
  );
}
