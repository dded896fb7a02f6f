import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { createMat } from '../equipment/supports';
import type { LegTarget } from '../Pose';
import { createKeyframes, HAND_ON_HIP, plantFoot, plantHand, QUADRUPED } from './basePoses';

/** A foot on its laces, placed so that the knee rests on the floor near x = 0. */
const KNEELING_FOOT: LegTarget = { toe: [-73.6, 4.6], pitch: 156 };

export const MOBILITY_MOVEMENTS = {
  'cat-cow': {
    appearance: APPEARANCES.greyBun,
    equipment: [createMat(-84, 100)],
    durationSec: 5,
    keyframes: createKeyframes({ ...QUADRUPED, spine: -42, head: -20 }, { spine: 62, head: 4 }),
  },
  'childs-pose': {
    appearance: APPEARANCES.auburnBun,
    equipment: [createMat(-84, 100)],
    durationSec: 5,
    keyframes: createKeyframes(
      {
        pivot: [-40, 36],
        torso: 97,
        spine: 26,
        head: -12,
        leg: KNEELING_FOOT,
        arm: { ...plantHand(64), flare: 75 },
      },
      { pivot: [-43, 31.5], torso: 99, spine: 36, head: -18 },
    ),
  },
  'downward-dog': {
    appearance: APPEARANCES.blackBob,
    equipment: [createMat(-36, 160)],
    durationSec: 5,
    keyframes: createKeyframes(
      { pivot: [42, 84], torso: 134, head: 4, leg: plantFoot(0, 34), arm: plantHand(118) },
      { pivot: [43, 86], torso: 137, spine: -8, head: 12, leg: plantFoot(0, 14) },
    ),
  },
  'hip-flexor-stretch': {
    appearance: APPEARANCES.brownCurls,
    equipment: [createMat(-84, 104)],
    durationSec: 5,
    keyframes: createKeyframes(
      {
        pivot: [4, 56.4],
        torso: 0,
        leg: plantFoot(88),
        farLeg: KNEELING_FOOT,
        arm: HAND_ON_HIP,
        farArm: { upperArm: 112, forearm: 128, palm: 132 },
      },
      {
        pivot: [19, 53],
        torso: -5,
        spine: -10,
        farArm: { upperArm: 142, forearm: 164, palm: 170 },
      },
    ),
  },
  'cobra-stretch': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [createMat(-130, 100)],
    durationSec: 5,
    keyframes: createKeyframes(
      {
        pivot: [0, 11],
        torso: 85,
        head: -18,
        leg: { thigh: -84, shin: -90, plantarFlexion: 66 },
        arm: { ...plantHand(50), depth: 8, flare: 15 },
      },
      { torso: 50, spine: -48, head: -10 },
    ),
  },
} satisfies Record<string, Movement>;
