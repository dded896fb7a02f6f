import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { GroupPreview } from '@core/community/schemas';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatGroupSummary } from '@/lib/community/formatGroup';
import { ColorSchemeContext, PALETTES, type Tone } from '@/theme';

import { Card } from '../Card';
import { Illustration } from '../Illustration';
import { Column } from '../Layout';
import { Text } from '../Text';

const MAX_SCREEN_WIDTH = 400;

/** `heightRatio` is relative to the screen width. A horizontal pose is drawn smaller. */
const ILLUSTRATION_STYLES = {
  deadlift: { tone: 'nutrition', heightRatio: 0.28, right: '-6%' },
  squat: { tone: 'training', heightRatio: 0.28, right: '-6%' },
  lunge: { tone: 'habit', heightRatio: 0.28, right: '-3%' },
  plank: { tone: 'body', heightRatio: 0.24, right: '0%' },
  stretch: { tone: 'body', heightRatio: 0.27, right: '-2%' },
} as const;

export function getGroupTone({ illustration }: GroupPreview): Tone {
  return ILLUSTRATION_STYLES[illustration].tone;
}

/** Stays light in the dark scheme, like every ground of the figure. */
export function GroupCard({ group }: { group: GroupPreview }): ReactNode {
  const isStacked = useIsLargeText();
  const screenWidth = Math.min(useWindowDimensions().width, MAX_SCREEN_WIDTH);
  const { tone, heightRatio, right } = ILLUSTRATION_STYLES[group.illustration];
  const { fill, tint } = PALETTES.light[tone];
  return (
    <ColorSchemeContext value="light">
      <Card style={[styles.card, { backgroundColor: tint, borderColor: `${fill}33` }]}>
        <View style={isStacked ? styles.stackedIllustration : [styles.illustration, { right }]}>
          <Illustration name={group.illustration} height={screenWidth * heightRatio} />
        </View>
        <Column gap="xs" style={!isStacked && styles.text}>
          <Text variant="label" color={tone}>
            {formatGroupSummary(group)}
          </Text>
          <Text role="heading" variant="heading">
            {group.name}
          </Text>
          {group.description ? (
            <Text variant="caption" color="secondary" style={!isStacked && styles.description}>
              {group.description}
            </Text>
          ) : null}
        </Column>
      </Card>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 116 },
  illustration: { position: 'absolute', bottom: 0 },
  stackedIllustration: { alignItems: 'center' },
  text: { width: '74%' },
  description: { width: '88%' },
});
