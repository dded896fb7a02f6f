import { area, curveMonotoneY } from 'd3-shape';
import sharp from 'sharp';

import type { PhotoPose } from '@core/media/progressPhotos';

/** A horizontal section of a shape. The figure's centre line is at x = 0. */
type Section = [y: number, leftX: number, rightX: number];

interface FigureStyle {
  /** Half the width of the waist from the front, in pixels. */
  waistRadius: number;
  topColor: string;
}

const SKIN = '#C68A62';
const SHADED_SKIN = '#B57A54';
const HAIR = '#2B1D18';
const LEGGINGS = '#22302F';

const buildOutline = area<Section>()
  .y(([y]) => y)
  .x0(([, leftX]) => leftX)
  .x1(([, , rightX]) => rightX)
  .curve(curveMonotoneY);

function drawShape(color: string, ...sections: Section[]): string {
  return `<path d="${buildOutline(sections)}" fill="${color}" stroke="${color}" stroke-width="6" stroke-linejoin="round"/>`;
}

function mirrorShapes(...shapes: string[]): string {
  return shapes.map((shape) => `${shape}<g transform="scale(-1 1)">${shape}</g>`).join('');
}

function drawFrontOrBack(isBack: boolean, { waistRadius, topColor }: FigureStyle): string {
  const body = mirrorShapes(
    drawShape(SHADED_SKIN, [150, 0, 14], [195, 0, 15]),
    drawShape(
      SKIN,
      [208, 50, 62],
      [240, 54, 81],
      [330, 72, 93],
      [420, 91, 101],
      [442, 90, 106],
      [466, 94, 99],
    ),
    drawShape(
      SKIN,
      [188, 0, 15],
      [208, 0, 60],
      [265, 0, 54],
      [335, 0, waistRadius],
      [368, 0, waistRadius + 6],
    ),
    drawShape(SKIN, [690, 20, 35], [722, 19, 35], [744, 17, 48]),
    drawShape(
      LEGGINGS,
      [362, 0, waistRadius + 6],
      [432, 0, 50 + waistRadius / 2],
      [490, 7, 66],
      [568, 16, 48],
      [618, 14, 51],
      [700, 20, 35],
    ),
    drawShape(
      topColor,
      [198, 33, 39],
      [232, 22, 44],
      [246, 0, 52],
      [266, 0, 56],
      [300, 0, 27 + waistRadius / 2],
    ),
  );
  const face = `<ellipse cy="126" rx="31" ry="40" fill="${SKIN}"/>
    <path d="M-34 122Q-34 78 0 78Q36 78 34 122Q24 112 12 94Q-8 114-34 122" fill="${HAIR}"/>`;
  return `${body}<circle cy="66" r="19" fill="${HAIR}"/>
    <ellipse cy="117" rx="37" ry="43" fill="${HAIR}"/>${isBack ? '' : face}`;
}

function drawSide({ waistRadius, topColor }: FigureStyle): string {
  const abdomenX = waistRadius - 8;
  return [
    drawShape(SHADED_SKIN, [150, -12, 12], [195, -17, 11]),
    drawShape(
      SKIN,
      [188, -16, 11],
      [235, -34, 30],
      [268, -33, 45],
      [300, -27, 35],
      [335, -22, abdomenX],
      [368, -28, abdomenX + 2],
    ),
    drawShape(SKIN, [690, -18, -1], [720, -18, 2], [744, -21, 46]),
    drawShape(
      LEGGINGS,
      [362, -27, abdomenX + 2],
      [420, -51, 35],
      [480, -29, 34],
      [568, -16, 17],
      [618, -28, 10],
      [700, -18, -1],
    ),
    drawShape(topColor, [200, -20, -4], [238, -35, 32], [268, -34, 47], [300, -28, 37]),
    drawShape(
      SHADED_SKIN,
      [212, -12, 0],
      [238, -22, 9],
      [330, -16, 5],
      [420, 1, 11],
      [442, 0, 18],
      [466, 8, 13],
    ),
    `<ellipse cx="7" cy="126" rx="33" ry="40" fill="${SKIN}"/><path d="M38 116l9 20-10 4" fill="${SKIN}"/>`,
    `<path d="M38 106Q30 72-6 76Q-42 82-38 124Q-34 152-14 158Q-4 116 38 106" fill="${HAIR}"/>`,
    `<circle cx="-28" cy="76" r="19" fill="${HAIR}"/>`,
  ].join('');
}

/** Returns a PNG of a woman who stands in front of a wall. */
export function drawProgressPhoto(pose: PhotoPose, style: FigureStyle): Promise<Buffer> {
  const figure = pose === 'side' ? drawSide(style) : drawFrontOrBack(pose === 'back', style);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 600 800">
    <rect width="600" height="800" fill="#EFE7DD"/>
    <rect y="668" width="600" height="22" fill="#FAF6F0"/>
    <rect y="690" width="600" height="110" fill="#D6BFA3"/>
    <ellipse cx="300" cy="747" rx="105" ry="11" fill="#BFA585"/>
    <g transform="translate(300)">${figure}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
