import type { Movement } from '../animation';
import { APPEARANCES } from '../appearances';
import { createMat } from '../equipment/supports';
import type { ArmAngles, LegAngles, Pose } from '../Pose';
import {
  createKeyframes,
  createPlank,
  HIGH_PLANK,
  plantFoot,
  QUADRUPED,
  SUPINE,
} from './basePoses';

/** The lower back presses toward the floor. */
const BRACED_SUPINE: Pose = { ...SUPINE, spine: 18, head: -5 };

function extendArm(angle: number): ArmAngles {
  return { upperArm: angle, forearm: angle + 2, palm: angle + 2 };
}

function extendLeg(angle: number): LegAngles {
  return { thigh: angle, shin: angle - 3, plantarFlexion: 35 };
}

/** Moves one arm and the opposite leg from `rest`, and then the other pair. */
function alternateLimbs(rest: Pose, arm: ArmAngles, leg: LegAngles): Pose[] {
  return [
    { ...rest, arm, farArm: rest.arm, farLeg: leg },
    rest,
    { ...rest, leg, farLeg: rest.leg, farArm: arm },
  ];
}

export const TRUNK_MOVEMENTS = {
  'high-plank': {
    appearance: APPEARANCES.greyBun,
    equipment: [],
    keyframes: createKeyframes(HIGH_PLANK, { spine: 5, head: -12 }),
  },
  'forearm-plank': {
    appearance: APPEARANCES.brownCurls,
    equipment: [createMat(-22, 196)],
    keyframes: createKeyframes(createPlank(plantFoot(0, 80), 85.4, { upperArm: 0, forearm: 90 }), {
      spine: 5,
      head: -12,
    }),
  },
  'dead-bug': {
    appearance: APPEARANCES.blackBob,
    equipment: [createMat(-120, 112)],
    durationSec: 6,
    keyframes: alternateLimbs(
      { ...BRACED_SUPINE, arm: extendArm(178), leg: { thigh: 178, shin: 90, plantarFlexion: 15 } },
      extendArm(256),
      extendLeg(99),
    ),
  },
  'bird-dog': {
    appearance: APPEARANCES.auburnBun,
    equipment: [createMat(-96, 104)],
    durationSec: 6,
    keyframes: alternateLimbs(
      { ...QUADRUPED, arm: { upperArm: 0, forearm: 4, palm: 90 } },
      extendArm(94),
      extendLeg(-88),
    ),
  },
  crunch: {
    appearance: APPEARANCES.oliveHijab,
    equipment: [createMat(-100, 84)],
    durationSec: 2.8,
    keyframes: createKeyframes(
      { ...SUPINE, pivot: [0, 13.3], hipOffset: 0, head: 8, arm: extendArm(108) },
      { torso: -73, spine: 42, head: 10, arm: extendArm(102) },
    ),
  },
  'lying-leg-raise': {
    appearance: APPEARANCES.greyBun,
    equipment: [createMat(-104, 112)],
    durationSec: 4,
    thumbnailProgress: 0.35,
    keyframes: createKeyframes({ ...BRACED_SUPINE, leg: extendLeg(178) }, { leg: extendLeg(104) }),
  },
  'hollow-hold': {
    appearance: APPEARANCES.blackBob,
    equipment: [createMat(-104, 108)],
    keyframes: createKeyframes(
      { pivot: [0, 13], torso: -80, spine: 34, head: 16, leg: extendLeg(108), arm: extendArm(248) },
      { torso: -78.5, leg: extendLeg(110), arm: extendArm(246) },
    ),
  },
  'prone-back-extension': {
    appearance: APPEARANCES.oliveHijab,
    equipment: [createMat(-126, 132)],
    keyframes: createKeyframes(
      {
        pivot: [0, 12],
        torso: 88,
        head: -10,
        leg: { thigh: -85, shin: -92, plantarFlexion: 62 },
        arm: extendArm(82),
      },
      {
        torso: 77,
        spine: -24,
        head: 4,
        leg: { thigh: -98, shin: -103, plantarFlexion: 58 },
        arm: extendArm(102),
      },
    ),
  },
} satisfies Record<string, Movement>;
