import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Badge } from '@core/progress/schemas';

import { PALETTES, type Tone, usePalette } from '@/theme';

import type { LucideIcon } from '../Icon';
import { Text } from '../Text';

const OUTER_HEXAGON_PATH = 'M50 6 88 28V72L50 94 12 72V28Z';
const INNER_HEXAGON_PATH = 'M50 12 83 31V69L50 88 17 69V31Z';

export const BADGE_STYLES: Record<Badge['kind'], { tone: Tone; emblem: LucideIcon | number }> = {
  pb: { tone: 'training', emblem: Trophy },
  firstWorkout: { tone: 'nutrition', emblem: Flag },
  streak7: { tone: 'habit', emblem: 7 },
  streak30: { tone: 'habit', emblem: 30 },
  streak100: { tone: 'habit', emblem: 100 },
};

interface BadgeMedalProps {
  kind: Badge['kind'];
  size: number;
  isLocked?: boolean;
}

/** Decorative. An earned medal keeps its light colours in both schemes. */
export function BadgeMedal({ kind, size, isLocked }: BadgeMedalProps): ReactNode {
  const palette = usePalette();
  const { tone, emblem: Emblem } = BADGE_STYLES[kind];
  const { light } = PALETTES;
  const colors = isLocked
    ? { border: palette.border, fill: palette.surfaceInset, emblem: palette.text.tertiary }
    : { border: light[tone].fill, fill: light[tone].text, emblem: light.text.inverse };

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={OUTER_HEXAGON_PATH}
          fill={colors.border}
          stroke={colors.border}
          strokeWidth={10}
          strokeLinejoin="round"
        />
        <Path
          d={INNER_HEXAGON_PATH}
          fill={colors.fill}
          stroke={colors.emblem}
          strokeOpacity={isLocked ? 0 : 0.55}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.emblem]}>
        {typeof Emblem === 'number' ? (
          <Text
            variant="numberSmall"
            allowFontScaling={false}
            style={{ color: colors.emblem, fontSize: size * 0.29, lineHeight: size * 0.4 }}
          >
            {Emblem}
          </Text>
        ) : (
          <Emblem size={size * 0.36} color={colors.emblem} strokeWidth={1.9} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: 'center', justifyContent: 'center' } });
