import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { playSuccessHaptic } from '@/lib/haptics';
import { DURATIONS_MS, RADII, type Tone, usePalette } from '@/theme';

const HALO_SIZE = 220;

/** Springs `children` in on a tinted disc and plays the success haptic, once per mount. */
export function CelebrationHalo({
  tone,
  children,
}: {
  tone: Tone;
  children: ReactNode;
}): ReactNode {
  const { fill, tint } = usePalette()[tone];
  const haloScale = useSharedValue(0.5);
  const contentProgress = useSharedValue(0);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: haloScale.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.4 + 0.6 * contentProgress.get() },
      { rotate: `${(contentProgress.get() - 1) * 30}deg` },
    ],
  }));

  useEffect(() => {
    playSuccessHaptic();
    haloScale.set(withTiming(1, { duration: DURATIONS_MS.slow }));
    contentProgress.set(withSpring(1, { duration: DURATIONS_MS.slow, dampingRatio: 0.5 }));
  }, [haloScale, contentProgress]);

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.outerDisc,
          { backgroundColor: `${fill}1F` },
          haloStyle,
        ]}
      >
        <View style={[styles.innerDisc, { backgroundColor: tint }]} />
      </Animated.View>
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  outerDisc: { padding: 12, borderRadius: RADII.round },
  innerDisc: { flex: 1, borderRadius: RADII.round },
});
