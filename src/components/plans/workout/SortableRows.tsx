import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { playTapHaptic } from '@/lib/haptics';
import { findDropIndex } from '@/lib/plans/findDropIndex';
import { createStyles, SIZES, SPACING } from '@/theme';

import { Icon } from '../../Icon';

/** Shorter than a scroll view's own threshold, so a drag on the handle never scrolls. */
const DRAG_ACTIVATION_DISTANCE = 2;

interface Drag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

interface SortableRowProps {
  isDragged: boolean;
  /** The displacement that makes room for the dragged row. */
  shiftY: number;
  onHeightChange: (height: number) => void;
  onDrag: (translationY: number) => void;
  onDrop: (translationY: number) => void;
  children: (dragHandle: ReactNode) => ReactNode;
}

function SortableRow({
  isDragged,
  shiftY,
  onHeightChange,
  onDrag,
  onDrop,
  children,
}: SortableRowProps): ReactNode {
  const styles = useStyles();
  const dragY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragY.get() }] }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      dragY.set(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isCompleted) => {
      dragY.set(0);
      onDrop(isCompleted ? translationY : 0);
    });

  return (
    <View
      style={[{ transform: [{ translateY: shiftY }] }, isDragged && styles.raised]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <Animated.View style={[styles.row, isDragged && styles.draggedRow, dragStyle]}>
        {children(
          <GestureDetector gesture={gesture}>
            <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
              <Icon icon={GripVertical} size={18} color="tertiary" />
            </View>
          </GestureDetector>,
        )}
      </Animated.View>
    </View>
  );
}

function calculateShift(index: number, { fromIndex, toIndex, rowHeight }: Drag): number {
  if (index > fromIndex && index <= toIndex) return -rowHeight;
  return index < fromIndex && index >= toIndex ? rowHeight : 0;
}

interface SortableRowsProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  /** Screen readers skip `dragHandle`, so each row needs its own buttons for moving. */
  renderItem: (item: Item, index: number, dragHandle: ReactNode) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Rows of any height that are reordered by dragging a handle. */
export function SortableRows<Item>({
  items,
  getKey,
  renderItem,
  onMove,
}: SortableRowsProps<Item>): ReactNode {
  const heightsByKeyRef = useRef(new Map<string, number>());
  const [drag, setDrag] = useState<Drag | null>(null);

  function measureDrag(fromIndex: number, translationY: number): Drag {
    const rowHeights = items.map(getKey).map((key) => heightsByKeyRef.current.get(key) ?? 0);
    const toIndex = findDropIndex(rowHeights, fromIndex, translationY);
    return { fromIndex, toIndex, rowHeight: rowHeights[fromIndex] ?? 0 };
  }

  function updateDrag(newDrag: Drag): void {
    if (newDrag.toIndex === drag?.toIndex) return;
    playTapHaptic();
    setDrag(newDrag);
  }

  function finishDrag({ fromIndex, toIndex }: Drag): void {
    setDrag(null);
    if (toIndex !== fromIndex) onMove(fromIndex, toIndex);
  }

  return items.map((item, index) => (
    <SortableRow
      key={getKey(item, index)}
      isDragged={index === drag?.fromIndex}
      shiftY={drag ? calculateShift(index, drag) : 0}
      onHeightChange={(height) => heightsByKeyRef.current.set(getKey(item, index), height)}
      onDrag={(translationY) => updateDrag(measureDrag(index, translationY))}
      onDrop={(translationY) => finishDrag(measureDrag(index, translationY))}
    >
      {(dragHandle) => renderItem(item, index, dragHandle)}
    </SortableRow>
  ));
}

const useStyles = createStyles((palette) => ({
  raised: { zIndex: 1 },
  row: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  draggedRow: { backgroundColor: palette.surfaceInset },
  handle: { width: SIZES.touchTarget + SPACING.sm, alignItems: 'center', justifyContent: 'center' },
}));
