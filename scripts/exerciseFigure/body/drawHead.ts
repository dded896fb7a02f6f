import type { Appearance } from '../appearances';
import { movePoint, type Point, type Transform, transformPoint } from '../geometry';
import { drawCircle, drawGroup, drawPath, drawSpline, drawStroke } from '../svg';

/** Paths are relative to the centre of the head. */
export const FACE_PATH =
  'M-9.5 2C-10 9 -5 12 .5 12C6 12 9.3 8.5 9.7 4C9.8 2.8 9.5 2 9.7 1.2C10.1 -.4 11.3 -1.8 11.7 -2.8' +
  'C11.9 -3.6 10.9 -4.1 10 -4.4C9.9 -5.1 10.4 -5.8 10.2 -6.3L9.6 -6.9C10 -7.5 9.7 -8.1 9.1 -8.6' +
  'C9 -10.3 8.4 -11.8 6.4 -11.8C3 -11.5 -1 -9.5 -3 -6.5C-7 -6 -9.3 -2 -9.5 2Z';
const BROW_PATH = 'M5 3.3Q6.8 4.2 8.6 3.4';
const EYE_PATH = 'M5.2 .9Q6.8 2 7.9 1.1Q7.9 -.3 7.1 -.3Q6.3 -.1 6.1 .6Z';
const LIPS_PATH =
  'M10.2 -5.9Q10.3 -6.5 9.6 -6.9Q10 -7.6 9.4 -8.1Q8.2 -7.7 7.3 -6.3Q8.8 -6.5 10.2 -5.9Z';
const EAR_PATH = 'M.4 -.4C-.2 1.6 -3 1.4 -3 -1C-3 -3 -1.6 -4.6 0 -4.2Z';
const EAR_FOLD_PATH = 'M-.7 -.5Q-2.4 -.2 -1.2 -2.6';
const TIED_HAIR_PATH =
  'M9.5 7C8.5 11.7 4 13.8 -.5 13.6C-7 13.4 -11.6 8.5 -11.2 2C-11 -2.5 -8.5 -6 -5.6 -7.6' +
  'C-4.4 -5.5 -3.4 -3 -2.2 -.8L1 -1C1.6 3 4.5 6.6 9.5 7Z';
const BOB_PATH =
  'M10.4 5C10.4 11 5 14.2 -.5 14C-8 13.8 -12.2 8.5 -12.2 1.5C-12.2 -3 -12 -7.4 -9.6 -10' +
  'C-6.6 -11.6 -1.4 -11.2 2 -9.4C.4 -5.6 .8 .6 3.4 5.2C5.6 4.8 8 4.7 10.4 5Z';
const HIJAB_PATH =
  'M10 5.6C9.4 11 4.6 13.8 -.5 13.6C-8 13.4 -13 8.5 -12.8 1.5C-12.6 -4 -8.4 -8 -8 -12' +
  'C-8 -15 -6 -18 -2 -18C2 -18 3.6 -15 7.4 -11.7C3 -10.4 1 -5.6 1.2 -1.6C1.4 3 5 5.8 10 5.6Z';
const HAIR_PATHS = {
  ponytail: TIED_HAIR_PATH,
  bun: TIED_HAIR_PATH,
  curls: TIED_HAIR_PATH,
  bob: BOB_PATH,
  hijab: HIJAB_PATH,
};
const FEATURE_COLOR = '#24140F';
const LIP_COLOR = '#96302866';

const CURL_ANGLES = [140, 168, 196, 224, 252, 280, 308, 330];
const PONYTAIL_ROOT: Point = [-9.6, 8];
const PONYTAIL_HALF_WIDTHS = [1.8, 3.4, 4.5, 4.9, 4.6, 3.9, 2.9, 1.7, 0.2];
/** How far each link has turned from the direction of the hair tie toward hanging down. */
const PONYTAIL_GRAVITY_RATIOS = [0, 0.3, 0.66, 0.92, 1.02, 1.02, 0.92, 0.78, 0.7];
const PONYTAIL_LINK_LENGTH = 4.3;

/** `swayAngle` is the limb angle toward which the hair hangs. */
export function drawPonytail(
  head: Transform,
  { hairColor }: Appearance,
  swayAngle: number,
): string {
  const rootAngle = head.rotation - 118;
  const frontEdge: Point[] = [];
  const backEdge: Point[] = [];
  let origin = transformPoint(head, PONYTAIL_ROOT);
  for (const [index, halfWidth] of PONYTAIL_HALF_WIDTHS.entries()) {
    const rotation = rootAngle + (swayAngle - rootAngle) * (PONYTAIL_GRAVITY_RATIOS[index] ?? 1);
    frontEdge.push(transformPoint({ origin, rotation }, [halfWidth, 0]));
    backEdge.unshift(transformPoint({ origin, rotation }, [-halfWidth, 0]));
    origin = movePoint(origin, rotation, PONYTAIL_LINK_LENGTH);
  }
  return drawSpline([...frontEdge, ...backEdge], hairColor);
}

function drawHairDetails({ hairColor, hairStyle, skin, top }: Appearance): string[] {
  const ear = [drawPath(EAR_PATH, skin.near), drawStroke(EAR_FOLD_PATH, 0.5, skin.far)];
  switch (hairStyle) {
    case 'ponytail':
      return [drawStroke('M-11.2 6.6L-9 10', 2.2, top.near), ...ear];
    case 'bun':
      return [
        drawCircle([-7.6, 15], 5.6, hairColor),
        drawStroke('M-9 9.8Q-6.4 12.4 -2.8 13.2', 1.6, top.near),
        ...ear,
      ];
    case 'curls':
      return [
        ...CURL_ANGLES.map((angle) => drawCircle(movePoint([-1, 4.4], angle, 9.4), 5, hairColor)),
        ...ear,
      ];
    default:
      return [];
  }
}

export function drawHead(head: Transform, appearance: Appearance): string {
  const { hairColor, hairStyle, skin } = appearance;
  return drawGroup(head, [
    drawPath(FACE_PATH, skin.near),
    drawStroke(BROW_PATH, 0.55, `${FEATURE_COLOR}AA`),
    drawPath(EYE_PATH, FEATURE_COLOR),
    drawPath(LIPS_PATH, LIP_COLOR),
    drawPath(HAIR_PATHS[hairStyle], hairColor),
    ...drawHairDetails(appearance),
  ]);
}
