import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { END_ON_DUMBBELLS, KETTLEBELL } from '../equipment/freeWeights';
import { BONE_LENGTHS } from '../limbs';
import type { ArmAngles, LegAngles, LegTarget, Pose } from '../Pose';
import {
  createKeyframes,
  HIP_HINGE,
  OVERHEAD_ARM,
  plantFoot,
  plantHand,
  SHOULDER_RACK_ARM,
  SQUAT,
  STANDING,
} from './basePoses';

const CLIMBER_PLANK: Pose = {
  pivot: [141, 61.5],
  hipOffset: -BONE_LENGTHS.torso,
  torso: 90,
  head: -16,
  leg: plantFoot(0, 75),
  farLeg: plantFoot(0, 75),
  arm: plantHand(142),
};
const PASSING_FOOT: LegTarget = { toe: [36, 5], pitch: 88 };
const TUCKED_FOOT: LegTarget = { toe: [72, 4], pitch: 92 };

const STANCE_LEG: LegAngles = { thigh: 1, shin: -2, plantarFlexion: -2 };
const LIFTED_LEG: LegAngles = { thigh: 92, shin: -8, plantarFlexion: 18 };
const FORWARD_SWING_ARM: ArmAngles = { upperArm: 42, forearm: 135 };
const BACKWARD_SWING_ARM: ArmAngles = { upperArm: -48, forearm: 35 };
const MARCH_STANCE: Pose = {
  ...STANDING,
  leg: STANCE_LEG,
  farLeg: STANCE_LEG,
  arm: { upperArm: -3, forearm: 85 },
};

export const CONDITIONING_MOVEMENTS = {
  'kettlebell-swing': {
    appearance: APPEARANCES.deepPonytail,
    equipment: [KETTLEBELL],
    areArmsBetweenLegs: true,
    durationSec: 2,
    isContinuous: true,
    keyframes: createKeyframes(
      {
        ...STANDING,
        ...HIP_HINGE,
        pivot: [-30, 93],
        torso: 68,
        arm: { upperArm: -38, forearm: -38 },
      },
      { pivot: [-2, 105.5], torso: 12, head: -6, arm: { upperArm: 16, forearm: 18 } },
      { pivot: STANDING.pivot, torso: -4, spine: 0, head: 3, arm: { upperArm: 80, forearm: 86 } },
    ),
  },
  'jump-squat': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [],
    durationSec: 1.6,
    isContinuous: true,
    keyframes: createKeyframes(
      {
        ...STANDING,
        ...SQUAT,
        pivot: [-29, 58],
        torso: 42,
        arm: { upperArm: -44, forearm: -28, palm: -26 },
      },
      { pivot: [-20, 76], torso: 32, arm: { upperArm: -18, forearm: 4, palm: 6 } },
      {
        pivot: [5, 108],
        torso: 9,
        head: -4,
        leg: plantFoot(24, 36),
        arm: { upperArm: 66, forearm: 104, palm: 108 },
      },
      {
        pivot: [9, 138],
        torso: 0,
        leg: { toe: [24, 24], pitch: 46 },
        arm: { upperArm: 104, forearm: 142, palm: 148 },
      },
    ),
  },
  'mountain-climber': {
    appearance: APPEARANCES.blackBob,
    equipment: [],
    durationSec: 2,
    isContinuous: true,
    keyframes: [
      { ...CLIMBER_PLANK, farLeg: TUCKED_FOOT },
      { ...CLIMBER_PLANK, farLeg: PASSING_FOOT },
      CLIMBER_PLANK,
      { ...CLIMBER_PLANK, leg: PASSING_FOOT },
      { ...CLIMBER_PLANK, leg: TUCKED_FOOT },
    ],
  },
  'high-knees': {
    appearance: APPEARANCES.auburnBun,
    equipment: [],
    durationSec: 1.8,
    isContinuous: true,
    keyframes: [
      { ...MARCH_STANCE, farLeg: LIFTED_LEG, arm: FORWARD_SWING_ARM, farArm: BACKWARD_SWING_ARM },
      MARCH_STANCE,
      { ...MARCH_STANCE, leg: LIFTED_LEG, arm: BACKWARD_SWING_ARM, farArm: FORWARD_SWING_ARM },
    ],
  },
  'dumbbell-thruster': {
    appearance: APPEARANCES.brownCurls,
    equipment: [END_ON_DUMBBELLS],
    thumbnailProgress: 0,
    keyframes: createKeyframes(
      { ...STANDING, ...SQUAT, pivot: [-25, 50], torso: 28, arm: SHOULDER_RACK_ARM },
      { pivot: [0, 102], torso: 3, spine: 0, head: -4 },
      { ...STANDING, head: 0, arm: OVERHEAD_ARM },
    ),
  },
} satisfies Record<string, Movement>;
