import { type Point, transformPoint } from '../geometry';
import { drawCircle, drawLine, drawRectangle } from '../svg';
import { type Equipment, EQUIPMENT_COLORS } from './Equipment';

const { frame, iron, mat, steel, wood } = EQUIPMENT_COLORS;

export const BENCH_HEIGHT = 46;
const PAD_THICKNESS = 8;

export function createMat(left: number, right: number): Equipment {
  return { back: () => drawRectangle([left, -3], [right - left, 3.4], 1.7, mat) };
}

export function createBench(left: number, right: number, height = BENCH_HEIGHT): Equipment {
  const drawPost = (x: number): string =>
    drawRectangle([x - 2.5, 0], [5, height - 2], 0, frame) +
    drawRectangle([x - 7, 0], [14, 3], 1.5, frame);
  return {
    back: () => drawPost(left + 11) + drawPost(right - 11),
    middle: () =>
      drawRectangle([left, height - PAD_THICKNESS], [right - left, PAD_THICKNESS], 3.5, steel),
  };
}

/** A pad and its strut behind a torso that leans by `torso` degrees from `hip`. */
export function createBackrest(hip: Point, torso: number): Equipment {
  const locatePadPoint = (height: number): Point =>
    transformPoint({ origin: hip, rotation: -torso }, [-14, height]);
  const strutTop = locatePadPoint(36);
  return {
    back: () => drawLine([strutTop, [strutTop[0] - 8, 2], [hip[0], 2]], 4, frame),
    middle: () => drawLine([locatePadPoint(-6), locatePadPoint(80)], PAD_THICKNESS, steel),
  };
}

export function createBox(left: number, right: number, height: number): Equipment {
  return {
    back: () =>
      drawRectangle([left, 0], [right - left, height], 3, wood) +
      drawRectangle([(left + right) / 2 - 8, height - 14], [16, 5], 2.5, '#00000026'),
  };
}

export function createWall(surfaceX: number): Equipment {
  return { back: () => drawRectangle([surfaceX - 9, 0], [9, 165], 2, mat) };
}

export function createPullUpBar([x, y]: Point): Equipment {
  const postX = x - 58;
  return {
    back: () =>
      drawLine(
        [
          [postX, 2.5],
          [postX, y],
          [x, y],
        ],
        5,
        frame,
      ) +
      drawLine(
        [
          [postX, y - 28],
          [postX + 28, y],
        ],
        3,
        frame,
      ) +
      drawRectangle([postX - 22, 0], [56, 5], 2.5, frame),
    front: () => drawCircle([x, y], 2.2, iron),
  };
}
