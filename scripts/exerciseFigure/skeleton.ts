import { clampValue } from '@core/common/numbers';

import { type Point, toRadians, type Transform, transformPoint } from './geometry';
import { type Arm, BONE_LENGTHS, type Leg, solveArm, solveLeg } from './limbs';
import type { Pose } from './Pose';

const NECK_OFFSET: Point = [0.5, 13];
const HEAD_OFFSET: Point = [2, 9];
/** The neck takes this fraction of the head's flexion. */
const NECK_FLEXION_RATIO = 0.6;

export interface Skeleton {
  /** Maps `[distance in front of the spine, distance above the hip]` to the stage. */
  mapTorsoPoint: (point: Point) => Point;
  /** Its origin is the centre of the head. */
  head: Transform;
  nearLeg: Leg;
  farLeg: Leg;
  nearArm: Arm;
  farArm: Arm;
}

/** Bends the spine into a parabola whose ends stay at the hip and the shoulder. */
function bendTorsoPoint([x, y]: Point, flexion: number): Point {
  const length = BONE_LENGTHS.torso;
  const spineY = clampValue(y, 0, length);
  const fraction = spineY / length;
  const spineX = (-toRadians(flexion) * length * fraction * (1 - fraction)) / 2;
  return transformPoint({ origin: [spineX, spineY], rotation: flexion * (0.5 - fraction) }, [
    x,
    y - spineY,
  ]);
}

/** Throws a `RangeError` when a hand or foot target is out of reach. */
export function solveSkeleton(pose: Required<Pose>): Skeleton {
  const rotation = -pose.torso;
  const hip = transformPoint({ origin: pose.pivot, rotation }, [0, pose.hipOffset]);
  const mapTorsoPoint = (point: Point): Point =>
    transformPoint({ origin: hip, rotation }, bendTorsoPoint(point, pose.spine));
  const shoulder = mapTorsoPoint([0, BONE_LENGTHS.torso]);
  const chestRotation = rotation - pose.spine / 2;
  const headRotation = chestRotation - pose.head;
  const neckTop = transformPoint(
    { origin: shoulder, rotation: chestRotation - pose.head * NECK_FLEXION_RATIO },
    NECK_OFFSET,
  );
  return {
    mapTorsoPoint,
    head: {
      origin: transformPoint({ origin: neckTop, rotation: headRotation }, HEAD_OFFSET),
      rotation: headRotation,
    },
    nearLeg: solveLeg(hip, pose.leg),
    farLeg: solveLeg(hip, pose.farLeg),
    nearArm: solveArm({ origin: shoulder, rotation }, pose.arm),
    farArm: solveArm({ origin: shoulder, rotation }, pose.farArm),
  };
}
