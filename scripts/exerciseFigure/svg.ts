import { curveCatmullRomClosed, line } from 'd3-shape';

import {
  measureAngle,
  measureDistance,
  type Point,
  toRadians,
  type Transform,
  transformPoint,
} from './geometry';

/** Half-widths at a fraction of a bone's length. */
export type CrossSection = readonly [fraction: number, front: number, back: number];

export const SHADOW_COLOR = '#3A1408';

const CAP_ANGLES = [30, 60, 90, 120, 150];
const createClosedSpline = line<Point>().curve(curveCatmullRomClosed);

export function drawPath(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function drawStroke(pathData: string, width: number, color: string): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawLine(points: readonly Point[], width: number, color: string): string {
  return drawStroke(`M${points.join('L')}`, width, color);
}

export function drawPolygon(points: readonly Point[], color: string): string {
  return drawPath(`M${points.join('L')}Z`, color);
}

export function drawSpline(points: readonly Point[], color: string): string {
  return drawPath(createClosedSpline(points) ?? '', color);
}

export function drawCircle([x, y]: Point, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawRectangle(
  [x, y]: Point,
  [width, height]: Point,
  radius: number,
  color: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function formatTransform({ origin, rotation }: Transform): string {
  return `translate(${origin}) rotate(${rotation})`;
}

export function drawGroup(transform: Transform, elements: readonly string[]): string {
  return `<g transform="${formatTransform(transform)}">${elements.join('')}</g>`;
}

/** `id` must be unique in the document. */
export function clipElements(id: string, shape: string, elements: readonly string[]): string {
  return `<clipPath id="${id}">${shape}</clipPath><g clip-path="url(#${id})">${elements.join('')}</g>`;
}

/** Returns an outline with round ends around a bone that runs from the origin up to `length`. */
export function createOutline(sections: readonly CrossSection[], length: number): Point[] {
  const createCap = ([fraction, front, back]: CrossSection, sign: 1 | -1): Point[] =>
    CAP_ANGLES.map(toRadians).map((angle) => [
      (front - back + sign * (front + back) * Math.cos(angle)) / 2,
      fraction * length + (sign * (front + back) * Math.sin(angle)) / 2,
    ]);
  return [
    ...sections.map(([fraction, front]): Point => [front, fraction * length]),
    ...sections.slice(-1).flatMap((section) => createCap(section, 1)),
    ...sections.map(([fraction, , back]): Point => [-back, fraction * length]).reverse(),
    ...sections.slice(0, 1).flatMap((section) => createCap(section, -1)),
  ];
}

/** Draws a body segment. Its front is the side that faces forward when the bone hangs down. */
export function drawSegment(
  from: Point,
  to: Point,
  sections: readonly CrossSection[],
  color: string,
): string {
  const bone = { origin: from, rotation: measureAngle(from, to) };
  const outline = createOutline(sections, measureDistance(from, to));
  return drawSpline(
    outline.map(([x, y]) => transformPoint(bone, [x, -y])),
    color,
  );
}
