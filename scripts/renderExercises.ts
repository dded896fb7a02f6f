// Usage: npm run render:exercises [-- EXERCISE_ID...]
import path from 'node:path';

import { BUNDLED_FILE_DIRECTORY } from '@server/exercises/exerciseFiles';

import { ILLUSTRATIONS, MOVEMENTS } from './exerciseFigure/movements';
import { renderClip, renderStill } from './exerciseFigure/renderMovement';

const ILLUSTRATION_DIRECTORY = path.join(__dirname, '../assets/illustrations');
const ILLUSTRATION_FORMAT = { width: 1120, height: 840, marginRatio: 0.05 };
const THUMBNAIL_FORMAT = { width: 432, height: 432, marginRatio: 0.06 };

async function renderIllustrations(): Promise<void> {
  for (const [name, movement] of Object.entries(ILLUSTRATIONS)) {
    const image = await renderStill(movement, ILLUSTRATION_FORMAT);
    await image
      .png({ compressionLevel: 9 })
      .toFile(path.join(ILLUSTRATION_DIRECTORY, `${name}.png`));
  }
}

async function renderExercise(exerciseId: string): Promise<void> {
  const movement = MOVEMENTS[exerciseId];
  if (!movement) throw new Error(`exerciseId ${exerciseId} has no movement`);
  const basePath = path.join(BUNDLED_FILE_DIRECTORY, exerciseId);
  const thumbnail = await renderStill(movement, THUMBNAIL_FORMAT);
  await thumbnail.webp({ quality: 88, smartSubsample: true }).toFile(`${basePath}.webp`);
  await renderClip(movement, `${basePath}.mp4`);
  console.log(`Rendered ${exerciseId}`);
}

async function renderFiles(requestedIds: string[]): Promise<void> {
  await renderIllustrations();
  for (const exerciseId of requestedIds.length > 0 ? requestedIds : Object.keys(MOVEMENTS))
    await renderExercise(exerciseId);
}

void renderFiles(process.argv.slice(2));
