import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { CUTAWAY_BARBELL } from '../equipment/freeWeights';
import { createCableMachine } from '../equipment/machines';
import { createBench, createMat } from '../equipment/supports';
import { createKeyframes, plantFoot, QUADRUPED, STANDING, SUPINE } from './basePoses';

const BRIDGE = { torso: -120, head: 37 };

export const GLUTE_MOVEMENTS = {
  'barbell-hip-thrust': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [CUTAWAY_BARBELL, createBench(-84, -46, 43)],
    keyframes: createKeyframes(
      {
        ...SUPINE,
        pivot: [-52, 52],
        torso: -54,
        head: 14,
        leg: plantFoot(74),
        arm: { target: [14, -49], space: 'torso', depth: 22, flare: 70 },
      },
      { pivot: [-54, 52], torso: -92, head: 36 },
    ),
  },
  'glute-bridge': {
    appearance: APPEARANCES.greyBun,
    equipment: [createMat(-104, 84)],
    keyframes: createKeyframes(SUPINE, BRIDGE),
  },
  'single-leg-glute-bridge': {
    appearance: APPEARANCES.blackBob,
    equipment: [createMat(-100, 84)],
    keyframes: createKeyframes(
      { ...SUPINE, farLeg: { thigh: 146, shin: 142, plantarFlexion: 20 } },
      { ...BRIDGE, farLeg: { thigh: 124, shin: 122, plantarFlexion: 20 } },
    ),
  },
  'donkey-kick': {
    appearance: APPEARANCES.brownCurls,
    equipment: [createMat(-84, 96)],
    durationSec: 2.8,
    keyframes: createKeyframes(
      { ...QUADRUPED, farLeg: QUADRUPED.leg },
      { leg: { thigh: -94, shin: -180, plantarFlexion: 4 } },
    ),
  },
  'cable-kickback': {
    appearance: APPEARANCES.deepPonytail,
    equipment: [
      createCableMachine({ towerX: 74, towerHeight: 190, pulley: [64, 14], attachment: 'ankle' }),
    ],
    keyframes: createKeyframes(
      {
        pivot: [-6, 106],
        torso: 34,
        head: -16,
        leg: { thigh: 22, shin: -24, plantarFlexion: -22 },
        farLeg: STANDING.leg,
        arm: { target: [73, 130], space: 'stage' },
      },
      { torso: 40, leg: { thigh: -44, shin: -54, plantarFlexion: -6 } },
    ),
  },
} satisfies Record<string, Movement>;
