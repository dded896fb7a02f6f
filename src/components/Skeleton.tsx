import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { t } from '@/i18n';
import { RADII, SPACING, usePalette } from '@/theme';

import { ListCard } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 700;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  borderRadius = RADII.card,
}: SkeletonProps): ReactNode {
  const backgroundColor = usePalette().border;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return <Animated.View style={[{ height, width, borderRadius, backgroundColor }, pulseStyle]} />;
}

/** The loading state of a `ListCard`. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={RADII.round} />
            <Column gap="sm" fill>
              <Skeleton width="60%" height={12} />
              <Skeleton width="35%" height={10} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACING.lg } });
