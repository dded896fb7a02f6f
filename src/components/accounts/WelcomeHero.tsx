import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '@core/common/numbers';

import { ColorSchemeContext, PALETTES, RADII, SPACING } from '@/theme';

import { Illustration } from '../Illustration';
import { Logo } from '../Logo';

/** The height that the sign-in form and the safe areas take below and around the picture. */
const RESERVED_HEIGHT = 560;

export function WelcomeHero(): ReactNode {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = clampValue(windowHeight - RESERVED_HEIGHT * fontScale, 150, 300);
  const discSize = height * 0.78;
  return (
    <ColorSchemeContext value="light">
      <View style={[styles.hero, { height }]}>
        <View style={[styles.figure, { width: discSize }]}>
          <View style={[styles.disc, { width: discSize, height: discSize }]} />
          <Illustration name="lunge" height={height * 0.92} />
        </View>
        <Logo />
      </View>
    </ColorSchemeContext>
  );
}

const { fill, tint } = PALETTES.light.training;

const styles = StyleSheet.create({
  hero: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: tint,
    overflow: 'hidden',
  },
  figure: { position: 'absolute', right: SPACING.xl, bottom: 0, alignItems: 'center' },
  disc: {
    position: 'absolute',
    bottom: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: fill,
    opacity: 0.15,
  },
});
