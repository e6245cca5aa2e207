import { useNavigation } from '@react-navigation/native';

import type { Goal } from '../../../domain/schemas';

/** The level of a new child of the large or middle goal `parent`, and the way to its editor. */
export function useAddChild(parent: Goal) {
  const navigation = useNavigation();
  const level = parent.level === 'large' ? 'middle' : 'detail';
  return {
    childLevel: level,
    openChildEditor: () => navigation.navigate('GoalEditor', { level, parentId: parent.id }),
  } as const;
}
