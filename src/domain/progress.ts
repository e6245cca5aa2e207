import { groupByKey } from './collections';
import { computeMeanProgress, type GoalNode, type GoalTree } from './goalTree';
import { memoizeByReference } from './memoize';
import { MAX_PROGRESS } from './schemas';

export const PROGRESS_STEP = 10;
const MAX_TILE_COUNT = 16;

// A mean of means can fall just below an exact half, for example 62.49999999999999.
const ROUNDING_TOLERANCE = 1e-9;

export interface AreaProgress {
  area: string;
  progress: number;
}

export interface PlanSummary {
  overallProgress: number;
  areas: AreaProgress[];
  largeGoalCount: number;
  detailGoalCount: number;
  finishedDetailGoalCount: number;
}

/** Rounds for display. Only a progress of exactly 100 displays as 100. */
export function toDisplayPercent(progress: number): number {
  if (progress >= MAX_PROGRESS) return MAX_PROGRESS;
  return Math.min(MAX_PROGRESS - 1, Math.round(progress + ROUNDING_TOLERANCE));
}

function listDetailNodes(largeNodes: readonly GoalNode[]): GoalNode[] {
  const detailNodes: GoalNode[] = [];
  for (const largeNode of largeNodes) {
    for (const middleNode of largeNode.children) detailNodes.push(...middleNode.children);
  }
  return detailNodes;
}

export const getPlanSummary = memoizeByReference(({ roots }: GoalTree): PlanSummary => {
  const detailNodes = listDetailNodes(roots);
  const rootsByArea = groupByKey(roots, (root) => root.area);
  return {
    overallProgress: computeMeanProgress(roots),
    areas: Array.from(rootsByArea, ([area, nodes]) => ({
      area,
      progress: computeMeanProgress(nodes),
    })),
    largeGoalCount: roots.length,
    detailGoalCount: detailNodes.length,
    finishedDetailGoalCount: detailNodes.filter((node) => node.progress === MAX_PROGRESS).length,
  };
});

/** One value per tile: the detailed goals, or the middle goals if those exceed the grid. */
export function listTileProgress(largeNode: GoalNode): number[] {
  const detailNodes = listDetailNodes([largeNode]);
  const nodes = detailNodes.length <= MAX_TILE_COUNT ? detailNodes : largeNode.children;
  return nodes.slice(0, MAX_TILE_COUNT).map((node) => node.progress);
}
