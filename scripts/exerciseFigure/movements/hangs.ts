import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { createPullUpBar } from '../equipment/supports';
import type { Point } from '../geometry';
import type { Pose } from '../Pose';
import { createKeyframes } from './basePoses';

const BAR_POSITION: Point = [0, 240];
const PULL_UP_BAR = createPullUpBar(BAR_POSITION);
const HANGING: Pose = {
  pivot: [2, 124.4],
  torso: 0,
  head: 8,
  leg: { thigh: 5, shin: -8, plantarFlexion: 28 },
  arm: { target: BAR_POSITION, space: 'stage', depth: 14, flare: 30 },
};

export const HANG_MOVEMENTS = {
  'pull-up': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [PULL_UP_BAR],
    durationSec: 3.6,
    keyframes: createKeyframes(
      HANGING,
      { pivot: [-5, 152], torso: -11, head: 0, leg: { thigh: 12, shin: -12, plantarFlexion: 28 } },
      { pivot: [-6, 181], torso: -10, leg: { thigh: 15, shin: -16, plantarFlexion: 28 } },
    ),
  },
  'dead-hang': {
    appearance: APPEARANCES.auburnBun,
    equipment: [PULL_UP_BAR],
    keyframes: createKeyframes(HANGING, {
      pivot: [3.5, 124.4],
      torso: -1.5,
      spine: -4,
      leg: { thigh: 6, shin: -4, plantarFlexion: 32 },
    }),
  },
  'hanging-knee-raise': {
    appearance: APPEARANCES.deepPonytail,
    equipment: [PULL_UP_BAR],
    keyframes: createKeyframes(HANGING, {
      pivot: [6, 125.6],
      torso: -10,
      spine: 16,
      leg: { thigh: 108, shin: 6, plantarFlexion: 28 },
    }),
  },
} satisfies Record<string, Movement>;
