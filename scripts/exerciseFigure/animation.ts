import { clampValue } from '@core/common/numbers';

import type { Appearance } from './appearances';
import type { Equipment } from './equipment/Equipment';
import { completePose, type Pose } from './Pose';

export interface Movement {
  appearance: Appearance;
  equipment: Equipment[];
  /** Played forward and then backward. A limb keeps one kind of pose in all keyframes. */
  keyframes: Pose[];
  /** The length of one loop. */
  durationSec?: number;
  /** Omits the pause at the first and last keyframe. */
  isContinuous?: boolean;
  /** Draws the near leg in front of the near arm. */
  areArmsBetweenLegs?: boolean;
  /** The progress that the thumbnail shows. Defaults to 1, the last keyframe. */
  thumbnailProgress?: number;
}

export const DEFAULT_DURATION_SEC = 3.2;
const PAUSE_FRACTION = 0.08;

/** The harmonic mean, or 0 at an extremum: the curve never overshoots, so planted limbs stay fixed. */
function calculateTangent(slopeBefore: number, slopeAfter: number): number {
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

/** Evaluates a monotone cubic Hermite spline through evenly spaced `values`. */
function interpolateNumbers(values: readonly number[], progress: number): number {
  const position = progress * (values.length - 1);
  const index = Math.floor(position);
  const fraction = position - index;
  const [start = 0, end = start, next = end] = values.slice(index);
  const slope = end - start;
  const startTangent = calculateTangent(start - (values[index - 1] ?? start), slope);
  const endTangent = calculateTangent(slope, next - end);
  return (
    start +
    startTangent * fraction +
    (3 * slope - 2 * startTangent - endTangent) * fraction ** 2 +
    (startTangent + endTangent - 2 * slope) * fraction ** 3
  );
}

/** Interpolates each number in `values`, which all have the same structure. */
function interpolateValues<Value>(values: readonly Value[], progress: number): Value {
  const first = values[0] as Value;
  if (typeof first === 'number')
    return interpolateNumbers(values as readonly number[], progress) as Value;
  if (typeof first !== 'object') return first;
  const result = structuredClone(first);
  for (const key in result) {
    result[key] = interpolateValues(
      values.map((value) => (value as typeof result)[key]),
      progress,
    );
  }
  return result;
}

/** `progress` runs from 0 at the first keyframe to 1 at the last. */
export function interpolatePose(
  { keyframes }: Pick<Movement, 'keyframes'>,
  progress: number,
): Required<Pose> {
  return interpolateValues(keyframes.map(completePose), progress);
}

/** Returns the progress at `timeSec`. It is periodic, so the clip loops without a jump. */
export function calculateProgress(
  { durationSec = DEFAULT_DURATION_SEC, isContinuous }: Movement,
  timeSec: number,
): number {
  const loopCount = timeSec / durationSec;
  const triangleWave = 2 * Math.abs(loopCount - Math.round(loopCount));
  const pauseFraction = isContinuous ? 0 : PAUSE_FRACTION;
  return clampValue((triangleWave - pauseFraction) / (1 - 2 * pauseFraction), 0, 1);
}
