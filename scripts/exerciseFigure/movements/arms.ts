import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { END_ON_DUMBBELLS, NEUTRAL_GRIP_DUMBBELLS } from '../equipment/freeWeights';
import { createBand, createCableMachine } from '../equipment/machines';
import { BENCH_HEIGHT, createBench } from '../equipment/supports';
import { createKeyframes, HIP_HINGE, plantFoot, plantHand, STANDING } from './basePoses';

const CURL_KEYFRAMES = createKeyframes(
  { ...STANDING, arm: { upperArm: 0, forearm: 12 } },
  { arm: { upperArm: 8, forearm: 142 } },
);

export const ARM_MOVEMENTS = {
  'front-raise': {
    appearance: APPEARANCES.greyBun,
    equipment: [END_ON_DUMBBELLS],
    keyframes: createKeyframes(
      { ...STANDING, arm: { upperArm: 8, forearm: 18 } },
      { arm: { upperArm: 84, forearm: 94 } },
    ),
  },
  'triceps-pushdown': {
    appearance: APPEARANCES.brownCurls,
    equipment: [
      createCableMachine({ towerX: 70, towerHeight: 210, pulley: [48, 210], attachment: 'hand' }),
    ],
    thumbnailProgress: 0.3,
    keyframes: createKeyframes(
      { ...STANDING, pivot: [-5, 105.5], torso: 13, head: -6, arm: { upperArm: 0, forearm: 112 } },
      { arm: { upperArm: 4, forearm: 12 } },
    ),
  },
  'triceps-kickback': {
    appearance: APPEARANCES.blackBob,
    equipment: [NEUTRAL_GRIP_DUMBBELLS],
    keyframes: createKeyframes(
      {
        ...STANDING,
        ...HIP_HINGE,
        pivot: [-25, 97],
        torso: 62,
        arm: { upperArm: -84, forearm: 0 },
      },
      { arm: { upperArm: -88, forearm: -85 } },
    ),
  },
  'bench-dip': {
    appearance: APPEARANCES.tanPonytail,
    equipment: [createBench(-62, -10)],
    keyframes: createKeyframes(
      {
        pivot: [6, 53],
        torso: -14,
        head: 12,
        leg: plantFoot(92),
        arm: plantHand(-23, BENCH_HEIGHT),
      },
      { pivot: [5, 31], torso: -6, head: 6 },
    ),
  },
  'biceps-curl': {
    appearance: APPEARANCES.deepPonytail,
    equipment: [END_ON_DUMBBELLS],
    thumbnailProgress: 0.7,
    keyframes: CURL_KEYFRAMES,
  },
  'band-curl': {
    appearance: APPEARANCES.greyBun,
    equipment: [createBand([10, 1])],
    thumbnailProgress: 0.7,
    keyframes: CURL_KEYFRAMES,
  },
} satisfies Record<string, Movement>;
