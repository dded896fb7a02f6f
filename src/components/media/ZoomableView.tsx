import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2;

/** Limits `offset` so that content of `length` at `scale` still covers its container. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills the window. Zooms on a pinch or a double tap, and pans while zoomed. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => {
        const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
        scale.set(withTiming(targetScale, { duration: DURATIONS_MS.normal }));
      }),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
