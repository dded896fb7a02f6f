import type { Appearance } from '../appearances';
import { type Point, transformPoint } from '../geometry';
import { BONE_LENGTHS } from '../limbs';
import type { Skeleton } from '../skeleton';
import {
  clipElements,
  createOutline,
  type CrossSection,
  drawGroup,
  drawPath,
  drawPolygon,
  drawSegment,
  drawSpline,
  formatTransform,
  SHADOW_COLOR,
} from '../svg';
import { FACE_PATH } from './drawHead';
import { drawArmSegments, scaleSections } from './drawLimbs';

// prettier-ignore
const TORSO: CrossSection[] = [
  [0, 10.5, 13.5], [0.18, 9.8, 11.4], [0.42, 8.4, 7.6], [0.58, 9.2, 8], [0.66, 11.8, 8.7],
  [0.75, 13.2, 9.3], [0.87, 10.4, 9.2], [1, 6.2, 7],
];
const NECK: CrossSection[] = [
  [0, 4, 4],
  [0.4, 3.7, 3.8],
  [0.72, 4.2, 5.1],
  [1, 6, 6.9],
];
/** Relative to the centre of the head. */
const NECK_TOP: Point = [-1.6, -4];
const JAW_SHADOW_PATH = 'M-2.4 -6C-1.6 -10 1 -13 6 -15V-9Z';
// prettier-ignore
const NECKLINE: Point[] = [
  [22, 47], [10, 49], [5.4, 54], [1.6, 60], [-3, 61.4], [-9, 60.6], [-16, 62], [0, 84], [24, 68],
];

/** Distances above the hip. */
const WAISTBAND_HEIGHT = 21;
const COLLAR_HEIGHT = 63;
const HEM_HEIGHTS = { cropped: 29, tank: 15, longSleeved: 13 };
const WAIST_FRACTION = 0.38;
const BAND_HALF_WIDTH = 24;
const BAND_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** A fuller build adds most at the front of the waist. */
function scaleTorso(girth: number): CrossSection[] {
  return TORSO.map(([fraction, front, back]) => {
    const waistWeight = Math.max(0, 1 - Math.abs(fraction / WAIST_FRACTION - 1));
    const extraGirth = (girth - 1) * waistWeight;
    return [fraction, front * (girth + extraGirth), back * (girth + extraGirth / 2)];
  });
}

function drawSilhouette({ mapTorsoPoint }: Skeleton, girth: number, color: string): string {
  return drawSpline(createOutline(scaleTorso(girth), BONE_LENGTHS.torso).map(mapTorsoPoint), color);
}

/** Draws the part of the torso between two distances above the hip. */
function drawBand(
  skeleton: Skeleton,
  girth: number,
  [bottom, top]: [number, number],
  color: string,
): string {
  const heights = BAND_FRACTIONS.map((fraction) => bottom + (top - bottom) * fraction);
  const region = [
    ...heights.map((height): Point => [BAND_HALF_WIDTH, height]),
    ...heights.map((height): Point => [-BAND_HALF_WIDTH, height]).reverse(),
  ];
  return clipElements(
    `band${bottom}to${top}`,
    drawPolygon(region.map(skeleton.mapTorsoPoint), color),
    [drawSilhouette(skeleton, girth, color), drawNeck(skeleton, girth, color)],
  );
}

function drawNeck({ head, mapTorsoPoint }: Skeleton, girth: number, color: string): string {
  const shoulder = mapTorsoPoint([0, BONE_LENGTHS.torso]);
  return drawSegment(
    transformPoint(head, NECK_TOP),
    shoulder,
    scaleSections(NECK, girth, [0.2, 1]),
    color,
  );
}

/** Draws the skin or the headscarf above the top. */
function drawNeckline(
  skeleton: Skeleton,
  { girth, hairColor, hairStyle, skin }: Appearance,
): string {
  const colors = hairStyle === 'hijab' ? { near: hairColor, far: hairColor } : skin;
  // Slightly wider than the top, so that no antialiased edge of the top shows around it.
  const coveringGirth = girth + 0.02;
  const neck = drawNeck(skeleton, coveringGirth, colors.near);
  return clipElements('neckline', drawSpline(NECKLINE.map(skeleton.mapTorsoPoint), 'black'), [
    drawSilhouette(skeleton, coveringGirth, colors.near),
    neck,
    clipElements('neck', neck, [drawGroup(skeleton.head, [drawPath(JAW_SHADOW_PATH, colors.far)])]),
  ]);
}

export function drawTorso(skeleton: Skeleton, appearance: Appearance): string {
  const { girth, leggings, skin, top, topStyle } = appearance;
  const hemHeight = HEM_HEIGHTS[topStyle];
  return [
    drawBand(skeleton, girth, [WAISTBAND_HEIGHT - 1, HEM_HEIGHTS.cropped + 1], skin.near),
    drawBand(skeleton, girth, [-24, Math.min(WAISTBAND_HEIGHT, hemHeight + 1)], leggings.near),
    drawBand(skeleton, girth, [hemHeight + 1, COLLAR_HEIGHT], top.near),
    drawBand(skeleton, girth, [hemHeight, hemHeight + 2.4], top.far),
    drawNeckline(skeleton, appearance),
  ].join('');
}

/** Separates the near arm from skin or a top of the same colour behind it. */
export function drawArmShadow(skeleton: Skeleton, { girth }: Appearance): string {
  const arm = drawArmSegments(skeleton.nearArm, girth, SHADOW_COLOR);
  const face = `<path d="${FACE_PATH}" transform="${formatTransform(skeleton.head)}"/>`;
  return clipElements('armShadow', drawSilhouette(skeleton, girth, 'black') + face, [
    `<g opacity="0.17" stroke="${SHADOW_COLOR}" stroke-width="1.3" transform="translate(-0.2 -0.8)">${arm}</g>`,
  ]);
}
