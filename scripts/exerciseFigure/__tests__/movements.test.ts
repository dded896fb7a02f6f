import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createFile, MP4BoxBuffer } from 'mp4box';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { EXERCISE_CATALOG } from '@server/exercises/catalog';
import { BUNDLED_FILE_DIRECTORY } from '@server/exercises/exerciseFiles';

import { interpolatePose } from '../animation';
import { MOVEMENTS } from '../movements';
import { solveSkeleton } from '../skeleton';

const EXERCISE_IDS = EXERCISE_CATALOG.map(({ id }) => id);

function solveFrames(exerciseId: string) {
  return Array.from({ length: 101 }, (_, index) =>
    solveSkeleton(interpolatePose(MOVEMENTS[exerciseId]!, index / 100)),
  );
}

function readAsset(fileName: string) {
  return readFile(path.join(BUNDLED_FILE_DIRECTORY, fileName));
}

function parseClip(content: Buffer) {
  const file = createFile();
  file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(content).buffer, 0));
  return file.getInfo();
}

it('defines one movement for each catalog entry', () => {
  expect(Object.keys(MOVEMENTS).sort()).toEqual([...EXERCISE_IDS].sort());
});

describe.each(EXERCISE_IDS)('%s', (exerciseId) => {
  it('keeps each hand and foot target in reach', () => {
    expect(() => solveFrames(exerciseId)).not.toThrow();
  });

  it('keeps each joint above the floor', () => {
    const joints = solveFrames(exerciseId).flatMap(({ nearLeg, farLeg, nearArm, farArm }) => [
      ...[nearLeg, farLeg].flatMap(({ knee, ankle }) => [knee, ankle]),
      ...[nearArm, farArm].flatMap(({ elbow, wrist }) => [elbow, wrist]),
    ]);

    expect(Math.min(...joints.map(([, y]) => y))).toBeGreaterThan(2);
  });

  it('has a progressive H.264 clip without an audio track', async () => {
    expect(parseClip(await readAsset(`${exerciseId}.mp4`))).toMatchObject({
      isProgressive: true,
      tracks: [{ codec: 'avc1.64001f', video: { width: 960, height: 720 } }],
    });
  });

  it('has a clip under 100 KB', async () => {
    expect((await readAsset(`${exerciseId}.mp4`)).length).toBeLessThan(100_000);
  });

  it('has a square thumbnail', async () => {
    const metadata = await sharp(await readAsset(`${exerciseId}.webp`)).metadata();

    expect(metadata).toMatchObject({ width: 432, height: 432 });
  });
});
