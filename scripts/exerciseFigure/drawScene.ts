import { clampValue } from '@core/common/numbers';

import { interpolatePose, type Movement } from './animation';
import type { Appearance } from './appearances';
import { drawHead, drawPonytail } from './body/drawHead';
import { drawArm, drawLeg } from './body/drawLimbs';
import { drawArmShadow, drawTorso } from './body/drawTorso';
import type { Layer } from './equipment/Equipment';
import { subtractPoints, type Transform } from './geometry';
import { type Skeleton, solveSkeleton } from './skeleton';
import { drawGroup } from './svg';

/** Shifts the far limbs, so that they show behind near limbs in the same pose. */
const FAR_SIDE_TRANSFORM: Transform = { origin: [3, 0], rotation: 0 };
const MAX_SWAY_ANGLE = 28;

/** Hair trails a head that moves forward, and lifts behind a head that drops. */
function calculateSwayAngle(skeleton: Skeleton, previousSkeleton: Skeleton): number {
  const [deltaX, deltaY] = subtractPoints(skeleton.head.origin, previousSkeleton.head.origin);
  return clampValue(0.7 * deltaY - 1.4 * deltaX, -MAX_SWAY_ANGLE, MAX_SWAY_ANGLE);
}

/** Cancels the far side's shift at the shoulder and the hip, so that the torso hides both. */
function drawFarLimbs({ farArm, farLeg }: Skeleton, appearance: Appearance): string {
  const shoulder = subtractPoints(farArm.shoulder, FAR_SIDE_TRANSFORM.origin);
  const hip = subtractPoints(farLeg.hip, FAR_SIDE_TRANSFORM.origin);
  return (
    drawArm({ ...farArm, shoulder }, appearance, 'far') +
    drawLeg({ ...farLeg, hip }, appearance, 'far')
  );
}

/** Returns SVG elements in stage coordinates. The motion since `previousProgress` sways the hair. */
export function drawScene(
  movement: Movement,
  progress: number,
  previousProgress = progress,
): string {
  const { appearance, areArmsBetweenLegs, equipment } = movement;
  const skeleton = solveSkeleton(interpolatePose(movement, progress));
  const swayAngle = calculateSwayAngle(
    skeleton,
    solveSkeleton(interpolatePose(movement, previousProgress)),
  );
  const drawLayer = (layer: Layer): string =>
    equipment.map((item) => item[layer]?.(skeleton) ?? '').join('');
  const nearLeg = drawLeg(skeleton.nearLeg, appearance, 'near');
  return [
    drawLayer('back'),
    drawGroup(FAR_SIDE_TRANSFORM, [drawLayer('farHand'), drawFarLimbs(skeleton, appearance)]),
    drawLayer('middle'),
    appearance.hairStyle === 'ponytail' ? drawPonytail(skeleton.head, appearance, swayAngle) : '',
    drawTorso(skeleton, appearance),
    areArmsBetweenLegs ? '' : nearLeg,
    drawHead(skeleton.head, appearance),
    drawArmShadow(skeleton, appearance),
    drawLayer('nearHand'),
    drawArm(skeleton.nearArm, appearance, 'near'),
    areArmsBetweenLegs ? nearLeg : '',
    drawLayer('front'),
  ].join('');
}
