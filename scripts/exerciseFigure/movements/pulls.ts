import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { CUTAWAY_BARBELL, SINGLE_DUMBBELL } from '../equipment/freeWeights';
import { createBand, createCableMachine } from '../equipment/machines';
import { BENCH_HEIGHT, createBench, createMat } from '../equipment/supports';
import type { ArmAngles } from '../Pose';
import {
  createKeyframes,
  HIP_HINGE,
  KNEELING_LEG,
  plantFoot,
  plantHand,
  SEATED,
  STANDING,
} from './basePoses';

const ROW_START_ARM: ArmAngles = { upperArm: 62, forearm: 68 };
const ROW_END_ARM: ArmAngles = { upperArm: -30, forearm: 80 };

export const PULL_MOVEMENTS = {
  'bent-over-row': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [CUTAWAY_BARBELL],
    thumbnailProgress: 0.35,
    keyframes: createKeyframes(
      {
        ...STANDING,
        ...HIP_HINGE,
        pivot: [-28, 97],
        torso: 62,
        arm: { target: [-3, -63], space: 'shoulder', flare: 20 },
      },
      { arm: { target: [-15, -27], space: 'shoulder', flare: 20 } },
    ),
  },
  'one-arm-dumbbell-row': {
    appearance: APPEARANCES.auburnBun,
    equipment: [createBench(-52, 84), SINGLE_DUMBBELL],
    keyframes: createKeyframes(
      {
        pivot: [0, 102],
        torso: 84,
        head: -10,
        leg: plantFoot(0),
        farLeg: { ...KNEELING_LEG, thigh: 8, plantarFlexion: 55 },
        arm: { upperArm: 0, forearm: 2 },
        farArm: plantHand(58, BENCH_HEIGHT),
      },
      { arm: { upperArm: -106, forearm: -2 } },
    ),
  },
  'lat-pulldown': {
    appearance: APPEARANCES.deepPonytail,
    equipment: [
      createCableMachine({ towerX: 90, towerHeight: 196, pulley: [8, 196], attachment: 'hand' }),
      createBench(-22, 30),
    ],
    thumbnailProgress: 0.75,
    keyframes: createKeyframes(
      { ...SEATED, torso: -6, arm: { target: [12, 59], space: 'shoulder', depth: 18, flare: 50 } },
      {
        torso: -15,
        spine: -8,
        head: 4,
        arm: { target: [16, 0], space: 'shoulder', depth: 18, flare: 25 },
      },
    ),
  },
  'seated-cable-row': {
    appearance: APPEARANCES.oliveHijab,
    equipment: [
      createCableMachine({ towerX: 116, towerHeight: 150, pulley: [106, 76], attachment: 'hand' }),
      createBench(-30, 30),
    ],
    keyframes: createKeyframes(
      { ...SEATED, torso: 8, head: -6, leg: plantFoot(98), arm: ROW_START_ARM },
      { torso: -4, head: 2, arm: ROW_END_ARM },
    ),
  },
  'band-row': {
    appearance: APPEARANCES.greyBun,
    equipment: [createMat(-40, 124), createBand([107, 17])],
    keyframes: createKeyframes(
      {
        pivot: [0, 13],
        torso: 4,
        leg: { thigh: 98, shin: 74, plantarFlexion: 0 },
        arm: { upperArm: 56, forearm: 64 },
      },
      { torso: -5, head: 4, arm: ROW_END_ARM },
    ),
  },
  'face-pull': {
    appearance: APPEARANCES.blackBob,
    equipment: [
      createCableMachine({ towerX: 104, towerHeight: 204, pulley: [94, 184], attachment: 'hand' }),
    ],
    thumbnailProgress: 0.4,
    keyframes: createKeyframes(
      {
        ...STANDING,
        pivot: [-6, 105],
        torso: -3,
        farLeg: plantFoot(0),
        arm: { target: [60, 16], space: 'shoulder', depth: 0, flare: 50 },
      },
      { arm: { target: [8, 21], space: 'shoulder', depth: 12, flare: 125 } },
    ),
  },
} satisfies Record<string, Movement>;
