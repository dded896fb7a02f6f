import { BONE_LENGTHS, locateAnkle } from '../limbs';
import type { ArmPose, ArmTarget, LegAngles, LegTarget, Pose } from '../Pose';

/** The height of the wrist above the surface that supports a flat hand. */
const WRIST_HEIGHT = 3;

export function plantFoot(toeX: number, pitch = 0): LegTarget {
  return { toe: [toeX, 0], pitch };
}

export function plantHand(wristX: number, surfaceHeight = 0): ArmTarget {
  return { target: [wristX, surfaceHeight + WRIST_HEIGHT], space: 'stage', palm: 90 };
}

/** A straight body that rotates around its ankles. */
export function createPlank(leg: LegTarget, torso: number, arm: ArmPose): Pose {
  const hipOffset = BONE_LENGTHS.thigh + BONE_LENGTHS.shin - 0.05;
  return { pivot: locateAnkle(leg), hipOffset, torso, head: -8, leg, arm };
}

/** Returns `start`, followed by one keyframe for each of `changes`, which accumulate. */
export function createKeyframes(start: Pose, ...changes: Partial<Pose>[]): Pose[] {
  const [change, ...laterChanges] = changes;
  return change ? [start, ...createKeyframes({ ...start, ...change }, ...laterChanges)] : [start];
}

const HANGING_ARM: ArmPose = { upperArm: -2, forearm: 4 };
export const RELAXED_ARM: ArmPose = { upperArm: -2, forearm: 9, palm: 10 };
export const FORWARD_ARM: ArmPose = { upperArm: 84, forearm: 92, palm: 92 };
export const HAND_ON_HIP: ArmPose = { target: [1, -37], space: 'torso', flare: 42 };
export const BACK_RACK_ARM: ArmPose = { target: [-9, 3], space: 'torso', depth: 26, flare: 182 };
const SUPINE_ARM: ArmPose = { upperArm: 80, forearm: 88, palm: 90 };
export const SHOULDER_RACK_ARM: ArmTarget = {
  target: [17, 7],
  space: 'shoulder',
  depth: 12,
  flare: 10,
};
export const OVERHEAD_ARM: ArmTarget = { target: [-2, 63], space: 'shoulder', depth: 5, flare: 45 };

export const KNEELING_LEG: LegAngles = { thigh: 0, shin: -90, plantarFlexion: 66 };

export const STANDING: Pose = { pivot: [3, 106.8], torso: 0, leg: plantFoot(24), arm: HANGING_ARM };
export const SQUAT = { pivot: [-28, 50], torso: 36, spine: -6, head: -20 } satisfies Partial<Pose>;
export const HIP_HINGE = {
  pivot: [-30, 99],
  torso: 74,
  spine: -6,
  head: -14,
} satisfies Partial<Pose>;
export const SEATED: Pose = { pivot: [0, 57], torso: 0, leg: plantFoot(76), arm: HANGING_ARM };
export const QUADRUPED: Pose = {
  pivot: [0, 56],
  torso: 84,
  head: -6,
  leg: KNEELING_LEG,
  arm: plantHand(55),
};
export const HIGH_PLANK = createPlank(plantFoot(0, 75), 75, plantHand(143));

/** Face up with bent knees. The pivot is the shoulder, and the hip is near x = 0. */
export const SUPINE: Pose = {
  pivot: [-54, 9.5],
  hipOffset: -BONE_LENGTHS.torso,
  torso: -94,
  head: 4,
  leg: plantFoot(70),
  arm: SUPINE_ARM,
};
