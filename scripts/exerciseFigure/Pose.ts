import type { Point } from './geometry';

/** A leg whose knee is found by inverse kinematics, so that the foot stays planted. */
export interface LegTarget {
  /** The tip of the sole. A flat foot has its ankle 24 behind and 9 above it. */
  toe: Point;
  /** Degrees by which the heel is raised. */
  pitch: number;
}

/** Limb angles in degrees, relative to the stage: 0 is down, 90 is forward and 180 is up. */
export interface LegAngles {
  thigh: number;
  shin: number;
  /** 0 holds the foot at a right angle to the shin. */
  plantarFlexion: number;
}

interface HandPose {
  /** The limb angle of an open hand. Without it, the hand is a fist. */
  palm?: number;
}

/** An arm whose elbow is found by inverse kinematics. */
export interface ArmTarget extends HandPose {
  /** The centre of a fist, or the wrist of an open hand. */
  target: Point;
  /** `shoulder` and `torso` both start at the shoulder, and `torso` also rotates with it. */
  space: 'stage' | 'shoulder' | 'torso';
  /** The hand's distance from the shoulder toward the viewer, as in a wide grip. */
  depth?: number;
  /** Degrees by which the elbow rotates toward the viewer, which foreshortens the arm. */
  flare?: number;
}

export interface ArmAngles extends HandPose {
  upperArm: number;
  forearm: number;
}

export type LegPose = LegTarget | LegAngles;
export type ArmPose = ArmTarget | ArmAngles;

export interface Pose {
  /** The point around which the torso rotates: the hip, unless `hipOffset` is set. */
  pivot: Point;
  /** The distance from `pivot` to the hip, along the torso toward the head. */
  hipOffset?: number;
  /** Degrees of forward lean: 90 is face down and -90 is face up. */
  torso: number;
  /** Degrees of spinal flexion. A negative value arches the back. */
  spine?: number;
  /** Degrees of neck flexion. */
  head?: number;
  leg: LegPose;
  arm: ArmPose;
  /** The far limbs default to the poses of the near limbs. */
  farLeg?: LegPose;
  farArm?: ArmPose;
}

export function completePose(pose: Pose): Required<Pose> {
  return { hipOffset: 0, spine: 0, head: 0, farLeg: pose.leg, farArm: pose.arm, ...pose };
}
