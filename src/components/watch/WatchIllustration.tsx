import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/theme';
import { LEAF_MARK } from '@/theme/leafMark';
import { PALETTES } from '@/theme/tokens';

/** The face is dark in both color schemes, as the watch apps are. */
export function WatchIllustration(): ReactNode {
  const { training, text } = usePalette();
  const { dark } = PALETTES;
  return (
    <View aria-hidden>
      <Svg width={60} height={84} viewBox="0 0 60 84">
        <Rect x={13} width={30} height={84} rx={7} fill={training.fill} />
        <Rect x={52} y={29} width={7} height={12} rx={2.5} fill={text.tertiary} />
        <Rect
          x={2}
          y={13}
          width={52}
          height={58}
          rx={16}
          fill={dark.background}
          stroke={text.tertiary}
          strokeWidth={2.5}
        />
        <G transform="translate(10 24) scale(0.75)">
          <Path d={LEAF_MARK.bladePath} fill={dark.training.fill} />
          <Path
            d={LEAF_MARK.stemPath}
            stroke={dark.text.primary}
            strokeWidth={LEAF_MARK.stemWidth}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
