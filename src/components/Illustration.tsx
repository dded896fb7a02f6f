import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import deadlift from '../../assets/illustrations/deadlift.png';
import lunge from '../../assets/illustrations/lunge.png';
import plank from '../../assets/illustrations/plank.png';
import squat from '../../assets/illustrations/squat.png';
import stretch from '../../assets/illustrations/stretch.png';

const ILLUSTRATIONS = { lunge, plank, squat, deadlift, stretch };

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
