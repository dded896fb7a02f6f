import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { ColorSchemeContext, PALETTES, SPACING } from '@/theme';

import { Button } from '../../Button';
import { Card } from '../../Card';
import { Illustration, type IllustrationName } from '../../Illustration';
import { Column } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

const ILLUSTRATION_WIDTH_RATIO = 0.39;
const MAX_ILLUSTRATION_HEIGHT = 152;

interface WorkoutHeroProps {
  illustration: IllustrationName;
  overline: string;
  title: string;
  subtitle: string;
  actionLabel: string;
  onAction: () => void;
  onOpen: () => void;
}

/** Stays light in the dark scheme, like every ground of the figure. */
export function WorkoutHero({
  illustration,
  overline,
  title,
  subtitle,
  actionLabel,
  onAction,
  onOpen,
}: WorkoutHeroProps): ReactNode {
  const { width } = useWindowDimensions();
  const hasIllustration = !useIsLargeText();
  const height = Math.min(width * ILLUSTRATION_WIDTH_RATIO, MAX_ILLUSTRATION_HEIGHT);
  return (
    <ColorSchemeContext value="light">
      <Card style={styles.card}>
        {hasIllustration && (
          <View style={styles.illustration}>
            <Illustration name={illustration} height={height} />
          </View>
        )}
        <Touchable onPress={onOpen}>
          <Column gap="xs" style={hasIllustration && styles.text}>
            <Text variant="label" color="training">
              {overline}
            </Text>
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          </Column>
        </Touchable>
        <Button
          icon={Play}
          label={actionLabel}
          onPress={onAction}
          style={hasIllustration && styles.button}
        />
      </Card>
    </ColorSchemeContext>
  );
}

const { fill, tint } = PALETTES.light.training;

const styles = StyleSheet.create({
  card: { backgroundColor: tint, borderColor: `${fill}33` },
  illustration: { position: 'absolute', right: '-11%', bottom: 0 },
  text: { width: '68%' },
  button: { alignSelf: 'flex-start', paddingHorizontal: SPACING.xl + SPACING.xs },
});
