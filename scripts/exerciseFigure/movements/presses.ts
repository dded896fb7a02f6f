import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import {
  CUTAWAY_BARBELL,
  END_ON_DUMBBELLS,
  NEUTRAL_GRIP_DUMBBELLS,
} from '../equipment/freeWeights';
import { BENCH_HEIGHT, createBackrest, createBench, createMat } from '../equipment/supports';
import { BONE_LENGTHS } from '../limbs';
import type { ArmTarget, Pose } from '../Pose';
import {
  createKeyframes,
  createPlank,
  HIGH_PLANK,
  KNEELING_LEG,
  OVERHEAD_ARM,
  plantFoot,
  plantHand,
  SEATED,
  SHOULDER_RACK_ARM,
  STANDING,
  SUPINE,
} from './basePoses';

const EXTENDED_ARM: ArmTarget = { target: [2, 62.5], space: 'shoulder', depth: 8, flare: 40 };
const LOWERED_ARM: ArmTarget = { target: [17, 19], space: 'shoulder', depth: 20, flare: 35 };
const BENCH_SUPINE: Pose = {
  ...SUPINE,
  pivot: [-54, BENCH_HEIGHT + 9],
  leg: plantFoot(68),
  arm: EXTENDED_ARM,
};
const FLAT_BENCH = createBench(-98, 16);

export const PRESS_MOVEMENTS = {
  'push-up': {
    appearance: APPEARANCES.blackBob,
    equipment: [],
    keyframes: createKeyframes(
      { ...HIGH_PLANK, arm: { ...plantHand(138), flare: 25 } },
      { torso: 88.5 },
    ),
    thumbnailProgress: 0.5,
  },
  'knee-push-up': {
    appearance: APPEARANCES.auburnBun,
    equipment: [createMat(-82, 140)],
    thumbnailProgress: 0.3,
    keyframes: createKeyframes(
      {
        pivot: [0, 6.5],
        hipOffset: BONE_LENGTHS.thigh,
        torso: 58,
        head: -6,
        leg: { ...KNEELING_LEG, thigh: -58 },
        arm: { ...plantHand(91), flare: 25 },
      },
      { torso: 78, leg: { ...KNEELING_LEG, thigh: -78 } },
    ),
  },
  'incline-push-up': {
    appearance: APPEARANCES.greyBun,
    equipment: [createBench(110, 160)],
    thumbnailProgress: 0.3,
    keyframes: createKeyframes(
      createPlank(plantFoot(0, 50), 54.5, { ...plantHand(119, BENCH_HEIGHT), flare: 25 }),
      { torso: 69 },
    ),
  },
  'dumbbell-bench-press': {
    appearance: APPEARANCES.blackBob,
    equipment: [FLAT_BENCH, END_ON_DUMBBELLS],
    thumbnailProgress: 0.2,
    keyframes: createKeyframes(BENCH_SUPINE, { arm: LOWERED_ARM }),
  },
  'barbell-bench-press': {
    appearance: APPEARANCES.brownCurls,
    equipment: [CUTAWAY_BARBELL, FLAT_BENCH],
    thumbnailProgress: 0.2,
    keyframes: createKeyframes({ ...BENCH_SUPINE, head: 12 }, { arm: LOWERED_ARM }),
  },
  'incline-dumbbell-press': {
    appearance: APPEARANCES.oliveHijab,
    equipment: [createBench(-12, 34), createBackrest(SEATED.pivot, -52), END_ON_DUMBBELLS],
    thumbnailProgress: 0.2,
    keyframes: createKeyframes(
      { ...SEATED, torso: -52, head: 3, arm: EXTENDED_ARM },
      { arm: { ...LOWERED_ARM, target: [15, 13] } },
    ),
  },
  'dumbbell-floor-press': {
    appearance: APPEARANCES.greyBun,
    equipment: [createMat(-104, 84), NEUTRAL_GRIP_DUMBBELLS],
    thumbnailProgress: 0.2,
    keyframes: createKeyframes(
      { ...SUPINE, arm: { upperArm: 174, forearm: 182 } },
      { arm: { upperArm: 81, forearm: 180 } },
    ),
  },
  'dumbbell-shoulder-press': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [createBench(-24, 30), END_ON_DUMBBELLS],
    thumbnailProgress: 0.75,
    keyframes: createKeyframes({ ...SEATED, arm: SHOULDER_RACK_ARM }, { arm: OVERHEAD_ARM }),
  },
  'overhead-press': {
    appearance: APPEARANCES.deepPonytail,
    equipment: [CUTAWAY_BARBELL],
    keyframes: createKeyframes(
      { ...STANDING, torso: -3, head: -8, arm: { ...SHOULDER_RACK_ARM, target: [14, 3] } },
      { torso: -5, arm: { target: [14, 34], space: 'shoulder', depth: 12, flare: 28 } },
      { torso: 1, head: 2, arm: OVERHEAD_ARM },
    ),
  },
} satisfies Record<string, Movement>;
