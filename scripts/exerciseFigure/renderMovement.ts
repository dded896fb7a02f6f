import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import type { Sharp } from 'sharp';

import { PALETTES } from '@/theme/tokens';

import { calculateProgress, DEFAULT_DURATION_SEC, type Movement } from './animation';
import { type ImageFormat, measureBounds, rasterizeScene } from './camera';
import { drawScene } from './drawScene';

const CLIP_FORMAT: ImageFormat = { width: 960, height: 720, marginRatio: 0.055 };
const FRAMES_PER_SECOND = 30;
const HAIR_LAG_SEC = 0.2;
const FRAMING_PROGRESS_VALUES = [0, 0.25, 0.5, 0.75, 1];

const FFMPEG_OPTIONS = [
  '-y -loglevel error',
  `-f rawvideo -pixel_format rgb24 -video_size ${CLIP_FORMAT.width}x${CLIP_FORMAT.height}`,
  `-framerate ${FRAMES_PER_SECOND} -i pipe:0`,
  '-vf scale=out_color_matrix=bt709:flags=accurate_rnd+full_chroma_int -pix_fmt yuv420p',
  // The sRGB transfer tag makes players show the ground in the same colour as the view around it.
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
  '-c:v libx264 -profile:v high -level 3.1 -preset slow -tune animation -crf 27',
  '-an -movflags +faststart',
].flatMap((options) => options.split(' '));

async function* renderFrames(movement: Movement): AsyncGenerator<Buffer> {
  const bounds = await measureBounds(
    FRAMING_PROGRESS_VALUES.map((progress) => drawScene(movement, progress)),
  );
  const frameCount = Math.round((movement.durationSec ?? DEFAULT_DURATION_SEC) * FRAMES_PER_SECOND);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const timeSec = frameIndex / FRAMES_PER_SECOND;
    const scene = drawScene(
      movement,
      calculateProgress(movement, timeSec),
      calculateProgress(movement, timeSec - HAIR_LAG_SEC),
    );
    yield await rasterizeScene(scene, { ...CLIP_FORMAT, bounds })
      .flatten({ background: PALETTES.light.training.tint })
      .raw()
      .toBuffer();
  }
}

/** Encodes one loop of `movement` as H.264. Requires `ffmpeg` on the PATH. */
export async function renderClip(movement: Movement, outputPath: string): Promise<void> {
  const encoding = promisify(execFile)('ffmpeg', [...FFMPEG_OPTIONS, outputPath]);
  const { stdin } = encoding.child;
  await Promise.all([encoding, stdin && pipeline(renderFrames(movement), stdin)]);
}

export async function renderStill(movement: Movement, format: ImageFormat): Promise<Sharp> {
  const scene = drawScene(movement, movement.thumbnailProgress ?? 1);
  return rasterizeScene(scene, { ...format, bounds: await measureBounds([scene]) });
}
