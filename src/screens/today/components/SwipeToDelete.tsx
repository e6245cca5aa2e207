import type { ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../components/common/Icon';
import { spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';

const DELETE_DISTANCE = 96;

export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      onSwipeableWillOpen={onDelete}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash" color="onPrimary" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.danger,
  },
}));
