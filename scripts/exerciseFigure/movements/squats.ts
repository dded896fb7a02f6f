import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { CUTAWAY_BARBELL, GOBLET_DUMBBELL, NEUTRAL_GRIP_DUMBBELLS } from '../equipment/freeWeights';
import { createBench, createWall } from '../equipment/supports';
import {
  BACK_RACK_ARM,
  createKeyframes,
  FORWARD_ARM,
  plantFoot,
  RELAXED_ARM,
  SQUAT,
  STANDING,
} from './basePoses';

export const SQUAT_MOVEMENTS = {
  'bodyweight-squat': {
    appearance: APPEARANCES.brownCurls,
    equipment: [],
    keyframes: createKeyframes({ ...STANDING, arm: RELAXED_ARM }, { ...SQUAT, arm: FORWARD_ARM }),
  },
  'goblet-squat': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [GOBLET_DUMBBELL],
    keyframes: createKeyframes(
      { ...STANDING, arm: { target: [23, -5], space: 'shoulder' } },
      { ...SQUAT, torso: 30, arm: { target: [24, -3], space: 'shoulder' } },
    ),
  },
  'back-squat': {
    appearance: APPEARANCES.deepPonytail,
    equipment: [CUTAWAY_BARBELL],
    keyframes: createKeyframes(
      { ...STANDING, torso: 6, head: -4, arm: BACK_RACK_ARM },
      { ...SQUAT, pivot: [-26, 50], torso: 42 },
    ),
  },
  'front-squat': {
    appearance: APPEARANCES.blackBob,
    equipment: [CUTAWAY_BARBELL],
    keyframes: createKeyframes(
      {
        ...STANDING,
        torso: -2,
        head: -4,
        arm: { target: [9, 5], space: 'shoulder', depth: 11, flare: -62 },
      },
      { ...SQUAT, pivot: [-22, 47], torso: 24 },
    ),
  },
  'box-squat': {
    appearance: APPEARANCES.greyBun,
    equipment: [createBench(-76, -24)],
    keyframes: createKeyframes(
      { ...STANDING, arm: RELAXED_ARM },
      { pivot: [-23, 89], torso: 28, head: -12, arm: { upperArm: 44, forearm: 54, palm: 54 } },
      { ...SQUAT, pivot: [-37, 58], arm: FORWARD_ARM },
    ),
  },
  'wall-sit': {
    appearance: APPEARANCES.oliveHijab,
    equipment: [createWall(-62)],
    keyframes: createKeyframes(
      {
        ...STANDING,
        pivot: [-49, 58],
        torso: -4,
        head: 3,
        arm: { target: [-20, 71], space: 'stage', palm: 84 },
      },
      { spine: -5, head: 4 },
    ),
  },
  'calf-raise': {
    appearance: APPEARANCES.auburnBun,
    equipment: [NEUTRAL_GRIP_DUMBBELLS],
    durationSec: 2.6,
    keyframes: createKeyframes(STANDING, { pivot: [11, 114.3], leg: plantFoot(24, 38) }),
  },
} satisfies Record<string, Movement>;
