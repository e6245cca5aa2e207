import { View } from 'react-native';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectGoalNode } from '../../../application/selectors';
import { AreaIcon } from '../../../components/planner/AreaBadge';
import { listTileProgress } from '../../../domain/progress';
import { MAX_PROGRESS } from '../../../domain/schemas';
import { useAreaColor } from '../../../hooks/useAreaAppearance';
import { createThemedStyles } from '../../../theme/ThemeContext';

const GRID_WIDTH = 47;
const MIN_OPACITY = 0.2;

function getTileLayout(tileCount: number) {
  if (tileCount <= 4) return { size: 21, gap: 4, radius: 6 };
  return tileCount <= 9 ? { size: 13, gap: 3, radius: 4 } : { size: 10, gap: 2, radius: 3 };
}

/** One tile per goal below the large goal, shaded by progress. */
export function TileGrid({ goalId, area }: { goalId: string; area: string }) {
  const styles = useStyles();
  const color = useAreaColor(area);
  const tiles = usePlannerState((state) => {
    const node = selectGoalNode(state, goalId);
    return node ? listTileProgress(node) : [];
  });
  const { size, gap, radius } = getTileLayout(tiles.length);

  return (
    <View style={[styles.grid, { gap }]}>
      {tiles.length === 0 && <AreaIcon area={area} />}
      {tiles.map((progress, index) => (
        <View
          key={index}
          style={[
            styles.tile,
            { width: size, height: size, borderRadius: radius },
            progress > 0 && {
              backgroundColor: color,
              opacity: MIN_OPACITY + ((1 - MIN_OPACITY) * progress) / MAX_PROGRESS,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { width: GRID_WIDTH, flexDirection: 'row', flexWrap: 'wrap' },
  tile: { backgroundColor: colors.surfaceMuted },
}));
