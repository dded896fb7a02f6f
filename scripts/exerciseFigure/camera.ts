import sharp, { type Sharp } from 'sharp';

import { SHADOW_COLOR } from './svg';

/** The extent of a scene above the floor, in stage units. */
interface Bounds {
  left: number;
  right: number;
  top: number;
}

export interface ImageFormat {
  width: number;
  height: number;
  /** The minimum space around the scene, as a fraction of the image's height. */
  marginRatio: number;
}

interface Camera extends ImageFormat {
  bounds: Bounds;
}

const STAGE_RADIUS = 300;
const SHADOW_OVERHANG = 26;

/** Rasterizes `scenes` at one pixel per stage unit, and returns the extent of all of them. */
export async function measureBounds(scenes: readonly string[]): Promise<Bounds> {
  const size = 2 * STAGE_RADIUS;
  const bounds = { left: Infinity, right: -Infinity, top: 0 };
  for (const scene of scenes) {
    const svg = `<svg width="${size}" height="${size}"><g transform="translate(${STAGE_RADIUS} ${STAGE_RADIUS}) scale(1 -1)">${scene}</g></svg>`;
    const { info } = await sharp(Buffer.from(svg))
      .trim()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { trimOffsetLeft = 0, trimOffsetTop = 0, width } = info;
    const left = -trimOffsetLeft - STAGE_RADIUS;
    bounds.left = Math.min(bounds.left, left);
    bounds.right = Math.max(bounds.right, left + width);
    bounds.top = Math.max(bounds.top, STAGE_RADIUS + trimOffsetTop);
  }
  return bounds;
}

/** Rasterizes `scene` over its floor shadow, on a transparent ground. */
export function rasterizeScene(
  scene: string,
  { bounds, width, height, marginRatio }: Camera,
): Sharp {
  const margin = height * marginRatio;
  const sceneWidth = bounds.right - bounds.left;
  const centerX = (bounds.left + bounds.right) / 2;
  const scale = Math.min((width - 2 * margin) / sceneWidth, (height - 2 * margin) / bounds.top);
  const spareHeight = height - 2 * margin - bounds.top * scale;
  const floorY = height - margin - spareHeight * 0.36;
  const shadowRadius = Math.min(sceneWidth / 2 + SHADOW_OVERHANG, (width - margin) / 2 / scale);
  const svg = `<svg width="${width}" height="${height}">
    <g transform="translate(${width / 2 - centerX * scale} ${floorY}) scale(${scale} ${-scale})">
      <ellipse cx="${centerX}" cy="-1" rx="${shadowRadius}" ry="4.5" fill="${SHADOW_COLOR}" fill-opacity="0.08"/>${scene}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg));
}
