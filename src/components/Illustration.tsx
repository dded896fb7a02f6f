import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import splashIcon from '../../assets/splash-icon.png';

const ILLUSTRATIONS = {
  lunge: splashIcon,
  plank: splashIcon,
  squat: splashIcon,
  deadlift: splashIcon,
  stretch: splashIcon,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

const ASPECT_RATIO = 4 / 3;

/** A bundled still of the exercise figure on a transparent ground. Place it on a light tint. */
export function Illustration({
  name,
  height,
}: {
  name: IllustrationName;
  height: number;
}): ReactNode {
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      source={ILLUSTRATIONS[name]}
      contentFit="contain"
      style={{ width: height * ASPECT_RATIO, height }}
    />
  );
}
