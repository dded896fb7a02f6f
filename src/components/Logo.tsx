import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { t } from '@/i18n';
import { usePalette } from '@/theme';
import { LEAF_MARK } from '@/theme/leafMark';

import { Row } from './Layout';
import { Text } from './Text';

export function Logo(): ReactNode {
  const palette = usePalette();
  return (
    <Row gap="xs">
      <Svg width={28} height={28} viewBox={`0 0 ${LEAF_MARK.size} ${LEAF_MARK.size}`}>
        <Path d={LEAF_MARK.bladePath} fill={palette.training.fill} />
        <Path
          d={LEAF_MARK.stemPath}
          stroke={palette.text.primary}
          strokeWidth={LEAF_MARK.stemWidth}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="heading" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}
