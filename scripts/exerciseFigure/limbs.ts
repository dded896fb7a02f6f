import { clampValue } from '@core/common/numbers';

import {
  addPoints,
  measureAngle,
  measureDistance,
  movePoint,
  type Point,
  toRadians,
  type Transform,
  transformPoint,
} from './geometry';
import type { ArmPose, ArmTarget, LegPose, LegTarget } from './Pose';

export const BONE_LENGTHS = { torso: 54, thigh: 50, shin: 48, upperArm: 31, forearm: 28 } as const;
/** Relative to the ball of the foot, on the sole. */
export const ANKLE_OFFSET: Point = [-15.5, 9];
const TOE_LENGTH = 8.5;
const MAX_TOE_BEND = 40;
/** From this pitch on, the foot rests on its laces and the toes are straight. */
const INVERTED_FOOT_PITCH = 150;
const WRIST_TO_GRIP_LENGTH = 4.5;

export interface Leg {
  hip: Point;
  knee: Point;
  ankle: Point;
  pitch: number;
  toeBend: number;
}

export interface Arm {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  grip: Point;
  handAngle: number;
  isHandOpen: boolean;
}

interface BoneChain {
  root: Point;
  target: Point;
  lengths: [number, number];
  /** 1 bends like a knee and -1 like an elbow. */
  bendSign: 1 | -1;
  depth?: number;
  flare?: number;
}

/** Solves a two-bone chain in three dimensions, and projects its middle joint onto the stage. */
function solveMiddleJoint({
  root,
  target,
  lengths,
  bendSign,
  depth = 0,
  flare = 0,
}: BoneChain): Point {
  const [upperLength, lowerLength] = lengths;
  const stageDistance = measureDistance(root, target);
  const distance = Math.hypot(stageDistance, depth);
  const maxDistance = upperLength + lowerLength;
  if (distance > maxDistance)
    throw new RangeError(
      `target distance must be at most ${maxDistance}, received ${distance.toFixed(1)}`,
    );

  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const radius = Math.sqrt(upperLength ** 2 - axialOffset ** 2);
  const outwardOffset = radius * Math.sin(toRadians(flare));
  return transformPoint({ origin: root, rotation: measureAngle(root, target) }, [
    bendSign * radius * Math.cos(toRadians(flare)),
    (outwardOffset * depth - axialOffset * stageDistance) / distance,
  ]);
}

function calculateToeBend(pitch: number): number {
  return clampValue(Math.min(pitch, INVERTED_FOOT_PITCH - pitch), 0, MAX_TOE_BEND);
}

export function locateAnkle({ toe, pitch }: LegTarget): Point {
  const ball = transformPoint({ origin: toe, rotation: calculateToeBend(pitch) - pitch }, [
    -TOE_LENGTH,
    0,
  ]);
  return transformPoint({ origin: ball, rotation: -pitch }, ANKLE_OFFSET);
}

export function solveLeg(hip: Point, pose: LegPose): Leg {
  const { thigh, shin } = BONE_LENGTHS;
  if ('toe' in pose) {
    const ankle = locateAnkle(pose);
    const knee = solveMiddleJoint({
      root: hip,
      target: ankle,
      lengths: [thigh, shin],
      bendSign: 1,
    });
    return { hip, knee, ankle, pitch: pose.pitch, toeBend: calculateToeBend(pose.pitch) };
  }
  const knee = movePoint(hip, pose.thigh, thigh);
  const ankle = movePoint(knee, pose.shin, shin);
  return { hip, knee, ankle, pitch: pose.plantarFlexion - pose.shin, toeBend: 0 };
}

function locateHandTarget(torso: Transform, { target, space }: ArmTarget): Point {
  if (space === 'stage') return target;
  return space === 'torso' ? transformPoint(torso, target) : addPoints(torso.origin, target);
}

function solveArmJoints(torso: Transform, pose: ArmPose): Pick<Arm, 'elbow' | 'wrist' | 'grip'> {
  const { upperArm, forearm } = BONE_LENGTHS;
  const gripLength = pose.palm === undefined ? WRIST_TO_GRIP_LENGTH : 0;
  if ('upperArm' in pose) {
    const elbow = movePoint(torso.origin, pose.upperArm, upperArm);
    const wrist = movePoint(elbow, pose.forearm, forearm);
    return { elbow, wrist, grip: movePoint(wrist, pose.forearm, gripLength) };
  }
  const grip = locateHandTarget(torso, pose);
  const elbow = solveMiddleJoint({
    ...pose,
    root: torso.origin,
    target: grip,
    lengths: [upperArm, forearm + gripLength],
    bendSign: -1,
  });
  return { elbow, wrist: movePoint(grip, measureAngle(grip, elbow), gripLength), grip };
}

/** `torso` has its origin at the shoulder. */
export function solveArm(torso: Transform, pose: ArmPose): Arm {
  const joints = solveArmJoints(torso, pose);
  return {
    ...joints,
    shoulder: torso.origin,
    handAngle: pose.palm ?? measureAngle(joints.elbow, joints.grip),
    isHandOpen: pose.palm !== undefined,
  };
}
