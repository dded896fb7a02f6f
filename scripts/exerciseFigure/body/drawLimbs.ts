import type { Appearance, Shades, Side } from '../appearances';
import { measureAngle, movePoint } from '../geometry';
import type { Arm, Leg } from '../limbs';
import {
  clipElements,
  type CrossSection,
  drawGroup,
  drawPath,
  drawRectangle,
  drawSegment,
  drawStroke,
} from '../svg';
import { drawShoe } from './drawShoe';

const THIGH: CrossSection[] = [
  [0, 10.6, 12.6],
  [0.2, 10.8, 11.2],
  [0.45, 9.8, 9],
  [0.75, 7.6, 6.9],
  [1, 5.8, 5.6],
];
const SHIN: CrossSection[] = [
  [0, 5.8, 5.6],
  [0.15, 5.1, 6.3],
  [0.33, 4.8, 7.1],
  [0.6, 3.9, 4.9],
  [0.85, 3, 3.2],
];
const UPPER_ARM: CrossSection[] = [
  [0, 5.1, 5.3],
  [0.22, 5.1, 5.2],
  [0.55, 4.5, 4.5],
  [1, 3.3, 3.4],
];
const FOREARM: CrossSection[] = [
  [0, 3.3, 3.4],
  [0.27, 3.9, 3.7],
  [0.65, 2.8, 2.8],
  [1, 2.1, 2.1],
];

/** Hands hang down from a wrist at the origin. */
const OPEN_HAND_PATH =
  'M-2.2 .5C-3 -2 -3.2 -5 -2.8 -8C-2.7 -11 -2.6 -14.6 -1.5 -14.8C-.2 -14.8 .7 -11 1.3 -8.4C2.3 -6 2.7 -3 2.2 .5Z';
const FIST_PATH =
  'M-2.2 .5C-2.7 -1.5 -4 -4 -3.8 -6.4C-3.6 -8.6 -1 -9.2 1.2 -8.8C3.4 -8.4 4.5 -6.4 4.2 -4.2C4 -2.4 2.6 -1.2 2.2 .5Z';
const THUMB_PATH = 'M1 -3.2Q1.3 -5.4 2.7 -6.6';
const BARE_ANKLE_LENGTH = 8;

/** Applies `girth` fully at the root of a bone and by `endRatio` at its end, as joints vary less. */
export function scaleSections(
  sections: readonly CrossSection[],
  girth: number,
  [rootRatio, endRatio]: [number, number],
): CrossSection[] {
  return sections.map(([fraction, front, back]) => {
    const scale = 1 + (girth - 1) * (rootRatio + (endRatio - rootRatio) * fraction);
    return [fraction, front * scale, back * scale];
  });
}

export function drawLeg(leg: Leg, appearance: Appearance, side: Side): string {
  const { hip, knee, ankle } = leg;
  const { girth, leggings, skin, top, topStyle } = appearance;
  const shinAngle = measureAngle(knee, ankle);
  const ankleColor = topStyle === 'longSleeved' ? leggings[side] : skin[side];
  const hem = { origin: movePoint(ankle, shinAngle, -BARE_ANKLE_LENGTH), rotation: shinAngle };
  return [
    drawSegment(
      hem.origin,
      ankle,
      [
        [0, 2.9, 3],
        [1, 2.9, 2.9],
      ],
      ankleColor,
    ),
    drawShoe(leg, top[side], side),
    drawSegment(
      knee,
      movePoint(ankle, shinAngle, -4.6),
      scaleSections(SHIN, girth, [0.6, 0.2]),
      leggings[side],
    ),
    drawGroup(hem, [drawRectangle([-3.3, 0], [6.5, 5], 0.6, leggings[side])]),
    drawSegment(hip, knee, scaleSections(THIGH, girth, [1, 0.6]), leggings[side]),
  ].join('');
}

function drawUpperArm(
  { shoulder, elbow }: Pick<Arm, 'shoulder' | 'elbow'>,
  girth: number,
  color: string,
): string {
  return drawSegment(shoulder, elbow, scaleSections(UPPER_ARM, girth, [1, 0.9]), color);
}

export function drawArmSegments(
  { shoulder, elbow, wrist }: Arm,
  girth: number,
  color: string,
): string {
  return (
    drawUpperArm({ shoulder, elbow }, girth, color) +
    drawSegment(elbow, wrist, scaleSections(FOREARM, girth, [0.9, 0.4]), color)
  );
}

/** Outlines the forearm where it folds over the upper arm, which has the same colour. */
function drawElbowCrease({ shoulder, elbow, wrist }: Arm, girth: number, colors: Shades): string {
  const sections = scaleSections(FOREARM, girth, [0.9, 0.4]);
  const outlineSections = sections.map(([fraction, front, back]): CrossSection => {
    const lineWidth = fraction < 0.5 ? -0.1 : 0.8;
    return [fraction, front + lineWidth, back + lineWidth];
  });
  return clipElements('elbowCrease', drawUpperArm({ shoulder, elbow }, girth, 'black'), [
    drawSegment(elbow, wrist, outlineSections, colors.far),
    drawSegment(elbow, wrist, sections, colors.near),
  ]);
}

export function drawArm(arm: Arm, { girth, skin, top, topStyle }: Appearance, side: Side): string {
  const handElements = arm.isHandOpen
    ? [drawPath(OPEN_HAND_PATH, skin[side])]
    : [drawPath(FIST_PATH, skin[side]), drawStroke(THUMB_PATH, 0.5, skin.far)];
  const armColors = topStyle === 'longSleeved' ? top : skin;
  return [
    drawGroup({ origin: arm.wrist, rotation: arm.handAngle }, handElements),
    drawArmSegments(arm, girth, armColors[side]),
    side === 'near' ? drawElbowCrease(arm, girth, armColors) : '',
  ].join('');
}
