import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { createLegLever, createLegPressSled } from '../equipment/machines';
import { createBackrest, createBench } from '../equipment/supports';
import type { LegAngles, Pose } from '../Pose';
import { createKeyframes } from './basePoses';

const BENT_LEG: LegAngles = { thigh: 88, shin: -8, plantarFlexion: 5 };
const STRAIGHT_LEG: LegAngles = { ...BENT_LEG, shin: 82 };
const MACHINE_SEATED: Pose = {
  pivot: [0, 72],
  torso: -12,
  head: 10,
  leg: BENT_LEG,
  arm: { target: [6, 65], space: 'stage' },
};
const MACHINE_SEAT = [
  createBench(-16, 34, 62),
  createBackrest(MACHINE_SEATED.pivot, MACHINE_SEATED.torso),
];

export const LEG_MACHINE_MOVEMENTS = {
  'leg-press': {
    appearance: APPEARANCES.auburnBun,
    equipment: [
      createLegPressSled([42, 30], [136, 103]),
      createBench(-20, 22, 28),
      createBackrest([0, 40], -56),
    ],
    keyframes: createKeyframes(
      {
        pivot: [0, 40],
        torso: -56,
        head: 12,
        leg: { toe: [67, 123], pitch: -128 },
        arm: { target: [2, 30], space: 'stage' },
      },
      { leg: { toe: [44, 105], pitch: -128 } },
    ),
  },
  'leg-extension': {
    appearance: APPEARANCES.greyBun,
    equipment: [...MACHINE_SEAT, createLegLever(10)],
    keyframes: createKeyframes(MACHINE_SEATED, { leg: STRAIGHT_LEG }),
  },
  'seated-leg-curl': {
    appearance: APPEARANCES.blackBob,
    equipment: [...MACHINE_SEAT, createLegLever(-10)],
    keyframes: createKeyframes({ ...MACHINE_SEATED, leg: STRAIGHT_LEG }, { leg: BENT_LEG }),
  },
} satisfies Record<string, Movement>;
