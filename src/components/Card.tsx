import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, RADII, SPACING } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Removes the padding, for rows and pictures that reach the card's edges. */
  isFlush?: boolean;
  onPress?: () => void;
}

export function Card({ isFlush, onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** Draws one row of a virtualized list, so that the rows together look like a `ListCard`. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    justifyContent: 'flex-start',
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: palette.border },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
