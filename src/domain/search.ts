import { getPath, type GoalNode, type GoalTree } from './goalTree';
import { memoizeByReference } from './memoize';
import type { Goal, GoalLevel } from './schemas';

// Letters that have no canonical decomposition but that users type without their mark.
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ' };

function toSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[łøđıßς]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

const getGoalSearchKey = memoizeByReference((goal: Goal) =>
  toSearchKey(`${goal.title}\n${goal.note}`),
);

export function isBlankQuery(query: string): boolean {
  return query.trim() === '';
}

/** Returns a predicate: every word of `query` occurs in the goal's title or note. */
export function createGoalMatcher(query: string): (goal: Goal) => boolean {
  const terms = toSearchKey(query).split(/\s+/).filter(Boolean);
  return (goal) => terms.every((term) => getGoalSearchKey(goal).includes(term));
}

/** Returns the matching nodes and their ancestors, in display order. */
export function listMatchesWithAncestors(
  nodes: readonly GoalNode[],
  isMatch: (goal: Goal) => boolean,
): GoalNode[] {
  return nodes.flatMap((node) => {
    const descendants = listMatchesWithAncestors(node.children, isMatch);
    return descendants.length > 0 || isMatch(node.goal) ? [node, ...descendants] : [];
  });
}

/** Returns the goals of `level` that match or have a matching ancestor, under their ancestors. */
export function listPickerNodes(tree: GoalTree, level: GoalLevel, query: string): GoalNode[] {
  const isMatch = createGoalMatcher(query);
  return listMatchesWithAncestors(
    tree.roots,
    (goal) => goal.level === level && getPath(tree, goal.id).some((node) => isMatch(node.goal)),
  );
}
