import { StyleSheet, View } from 'react-native';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectGoalTree } from '../../../application/selectors';
import { Typography } from '../../../components/common/Typography';
import { AreaIcon } from '../../../components/planner/AreaBadge';
import { getPath } from '../../../domain/goalTree';
import { spacing } from '../../../theme/metrics';

export function ParentPath({ parentId }: { parentId: string | null }) {
  const [large, middle] = usePlannerState((state) => getPath(selectGoalTree(state), parentId));
  if (!large) return null;
  return (
    <View accessible style={styles.row}>
      <AreaIcon area={large.area} />
      <View style={styles.titles}>
        {middle && (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {large.goal.title}
          </Typography>
        )}
        <Typography variant="label" numberOfLines={2}>
          {(middle ?? large).goal.title}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.screen,
  },
  titles: { flex: 1 },
});
