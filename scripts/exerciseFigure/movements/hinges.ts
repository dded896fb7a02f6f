import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import {
  BARBELL,
  CUTAWAY_BARBELL,
  END_ON_DUMBBELLS,
  KETTLEBELL,
  SINGLE_DUMBBELL,
} from '../equipment/freeWeights';
import type { ArmAngles, Pose } from '../Pose';
import { BACK_RACK_ARM, createKeyframes, HIP_HINGE, STANDING } from './basePoses';

function createStraightArm(angle: number): ArmAngles {
  return { upperArm: angle, forearm: angle };
}

const LOCKOUT: Pose = { ...STANDING, arm: createStraightArm(11) };

export const HINGE_MOVEMENTS = {
  deadlift: {
    appearance: APPEARANCES.brownCurls,
    equipment: [BARBELL],
    durationSec: 3.6,
    thumbnailProgress: 0.2,
    keyframes: createKeyframes(
      {
        ...STANDING,
        pivot: [-35, 64.5],
        torso: 65,
        spine: -5,
        head: -16,
        arm: createStraightArm(-3),
      },
      { pivot: [-28, 92], torso: 52, arm: createStraightArm(-3) },
      { ...LOCKOUT, spine: 0, head: 0 },
    ),
  },
  'romanian-deadlift': {
    appearance: APPEARANCES.auburnBun,
    equipment: [BARBELL],
    durationSec: 3.6,
    keyframes: createKeyframes(LOCKOUT, { ...HIP_HINGE, arm: createStraightArm(-11) }),
  },
  'dumbbell-romanian-deadlift': {
    appearance: APPEARANCES.oliveHijab,
    equipment: [END_ON_DUMBBELLS],
    durationSec: 3.6,
    keyframes: createKeyframes(LOCKOUT, { ...HIP_HINGE, arm: createStraightArm(-9) }),
  },
  'single-leg-deadlift': {
    appearance: APPEARANCES.blackBob,
    equipment: [SINGLE_DUMBBELL],
    durationSec: 4,
    keyframes: createKeyframes(
      { ...STANDING, farLeg: { thigh: 2, shin: -42, plantarFlexion: -4 } },
      {
        ...HIP_HINGE,
        pivot: [-14, 104],
        torso: 80,
        farLeg: { thigh: -80, shin: -84, plantarFlexion: 8 },
      },
    ),
  },
  'kettlebell-deadlift': {
    appearance: APPEARANCES.greyBun,
    equipment: [KETTLEBELL],
    keyframes: createKeyframes(
      LOCKOUT,
      { pivot: [-26, 95], torso: 46, head: -10, arm: createStraightArm(2) },
      {
        ...HIP_HINGE,
        pivot: [-36, 69],
        torso: 64,
        arm: createStraightArm(0),
      },
    ),
  },
  'good-morning': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [CUTAWAY_BARBELL],
    durationSec: 3.6,
    keyframes: createKeyframes(
      { ...STANDING, torso: 5, arm: BACK_RACK_ARM },
      { ...HIP_HINGE, torso: 68 },
    ),
  },
} satisfies Record<string, Movement>;
