import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, DURATIONS_MS, RADII } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function SwitchTrack({ value }: { value: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }) },
    ],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

/** The whole row is the switch, and it moves only when `value` changes. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} titleVariant="bodyMedium" trailing={<SwitchTrack value={value} />} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    width: 46,
    padding: 3,
    borderWidth: 1,
    borderColor: palette.text.tertiary,
    borderRadius: RADII.round,
    backgroundColor: palette.surfaceInset,
  },
  trackOn: { borderColor: palette.text.primary, backgroundColor: palette.text.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADII.round,
    backgroundColor: palette.text.tertiary,
  },
  thumbOn: { backgroundColor: palette.text.inverse },
}));
