import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { NEUTRAL_GRIP_DUMBBELLS } from '../equipment/freeWeights';
import { createBench, createBox } from '../equipment/supports';
import { createKeyframes, HAND_ON_HIP, plantFoot, STANDING } from './basePoses';

export const LUNGE_MOVEMENTS = {
  'reverse-lunge': {
    appearance: APPEARANCES.deepPonytail,
    equipment: [NEUTRAL_GRIP_DUMBBELLS],
    durationSec: 3.8,
    keyframes: createKeyframes(
      STANDING,
      { pivot: [-11, 103], torso: 7, head: -4, farLeg: { toe: [-36, 7], pitch: 42 } },
      { pivot: [-39, 85], farLeg: plantFoot(-98, 60) },
      { pivot: [-46, 59], torso: 4, farLeg: plantFoot(-98, 80) },
    ),
  },
  'forward-lunge': {
    appearance: APPEARANCES.blackBob,
    equipment: [],
    durationSec: 3.8,
    keyframes: createKeyframes(
      { ...STANDING, arm: HAND_ON_HIP, farLeg: STANDING.leg },
      { pivot: [20, 103], leg: { toe: [76, 20], pitch: 8 }, farLeg: plantFoot(24, 4) },
      { pivot: [64, 85], leg: plantFoot(144), farLeg: plantFoot(24, 38) },
      { pivot: [76, 59], torso: 3, farLeg: plantFoot(24, 80) },
    ),
  },
  'split-squat': {
    appearance: APPEARANCES.auburnBun,
    equipment: [],
    keyframes: createKeyframes(
      { ...STANDING, pivot: [-44, 93], torso: 2, arm: HAND_ON_HIP, farLeg: plantFoot(-96, 55) },
      { pivot: [-45, 60], torso: 5, farLeg: plantFoot(-96, 80) },
    ),
  },
  'bulgarian-split-squat': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [createBench(-138, -90, 42), NEUTRAL_GRIP_DUMBBELLS],
    keyframes: createKeyframes(
      {
        ...STANDING,
        pivot: [-22, 102],
        torso: 8,
        head: -6,
        farLeg: { toe: [-116, 46.5], pitch: 162 },
      },
      { pivot: [-38, 62], torso: 20, head: -12 },
    ),
  },
  'step-up': {
    appearance: APPEARANCES.oliveHijab,
    equipment: [createBox(32, 86, 34)],
    durationSec: 3.8,
    thumbnailProgress: 0.15,
    keyframes: createKeyframes(
      {
        pivot: [5, 106],
        torso: 6,
        leg: { toe: [70, 34], pitch: 0 },
        farLeg: plantFoot(18),
        arm: HAND_ON_HIP,
      },
      { pivot: [22, 111], torso: 18, head: -8, farLeg: plantFoot(18, 36) },
      { pivot: [41, 135], torso: 9, farLeg: { toe: [25, 39], pitch: 36 } },
      { pivot: [48, 140.7], torso: 0, head: 0, farLeg: { toe: [68, 34], pitch: 0 } },
    ),
  },
} satisfies Record<string, Movement>;
