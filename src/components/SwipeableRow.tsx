import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { t } from '@/i18n';
import { createStyles, SPACING } from '@/theme';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeableRowProps {
  actionLabel?: string;
  actionIcon?: LucideIcon;
  onAction: () => void;
  children: ReactNode;
}

/**
 * A swipe to the left reveals one action, by default Delete. A screen reader cannot swipe, so the
 * row or the screen that it opens must offer the same action.
 */
export function SwipeableRow({
  actionLabel = t('common.delete'),
  actionIcon = Trash,
  onAction,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function runAction(): void {
    swipeableRef.current?.close();
    onAction();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableWillClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <Touchable
          aria-label={actionLabel}
          aria-hidden={!isRevealed}
          tabIndex={isRevealed ? 0 : -1}
          onPress={runAction}
          style={styles.action}
        >
          <Icon icon={actionIcon} size={18} color="inverse" />
          <Text variant="tag" color="inverse">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((palette) => ({
  row: { backgroundColor: palette.surface },
  action: {
    minWidth: 84,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.error.fill,
  },
}));
