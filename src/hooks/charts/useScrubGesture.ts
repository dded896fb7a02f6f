import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 8;

/** Reports the x coordinate of a tap or a horizontal drag. A vertical drag scrolls the parent. */
export function useScrubGesture(onScrub: (x: number) => void): ComposedGesture {
  return useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
          .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
          .onUpdate(({ x }) => onScrub(x)),
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(ACTIVATION_DISTANCE)
          .onStart(({ x }) => onScrub(x)),
      ),
    [onScrub],
  );
}
