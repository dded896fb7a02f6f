import { clampValue } from '@core/common/numbers';

import type { Side } from '../appearances';
import { type Point, subtractPoints, transformPoint } from '../geometry';
import { ANKLE_OFFSET, type Leg } from '../limbs';
import { drawLine, drawSpline } from '../svg';

const UPPER_COLORS = { near: '#FFFFFF', far: '#D9DCD9' };
const LACE_COLOR = '#B9C2BF';

/** Relative to the ball of the foot. */
// prettier-ignore
const UPPER: Point[] = [
  [-21, 1.2], [-21.8, 4.5], [-21, 8.6], [-20, 11.2], [-18.4, 10.8], [-15.6, 9.6], [-13, 11],
  [-11.4, 12.2], [-9, 10.4], [-4, 7.6], [0, 6.2], [4.5, 5.3], [7.8, 3.8], [8.2, 1.6], [4, 1],
  [0, 1], [-5, 1], [-17, 1],
];
// prettier-ignore
const SOLE: Point[] = [[-21, 1.1], [-6, 1.1], [-3, 1.1], [0, 1.1], [3, 1.1], [6, 1.2], [8, 1.7]];
// prettier-ignore
const LACES: Point[][] = [
  [[-9.6, 9.7], [-10.8, 7.9]], [[-7.2, 8.3], [-8.3, 6.5]], [[-4.8, 7], [-5.7, 5.3]],
];
/** The length of sole over which the toe bend is spread. */
const FLEX_LENGTH = 12;

export function drawShoe({ ankle, pitch, toeBend }: Leg, soleColor: string, side: Side): string {
  function mapShoePoint(point: Point): Point {
    const rotation = toeBend * clampValue(point[0] / FLEX_LENGTH + 0.5, 0, 1);
    const bentPoint = transformPoint({ origin: [0, 0], rotation }, point);
    return transformPoint(
      { origin: ankle, rotation: -pitch },
      subtractPoints(bentPoint, ANKLE_OFFSET),
    );
  }

  return [
    drawSpline(UPPER.map(mapShoePoint), UPPER_COLORS[side]),
    drawLine(SOLE.map(mapShoePoint), 2.2, soleColor),
    ...LACES.map((lace) => drawLine(lace.map(mapShoePoint), 0.7, LACE_COLOR)),
  ].join('');
}
