import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { watchSnapshotSchema } from '../snapshot';

const TARGETS_DIRECTORY = path.join(import.meta.dirname, '../../../../targets');

const { days, loggerSettings } = watchSnapshotSchema.shape;
const { habits, workouts } = days.element.shape;

/** In the order of the declarations in both files. */
const SCHEMAS = [
  watchSnapshotSchema,
  days.element,
  habits.element,
  workouts.element,
  workouts.element.shape.sets.element,
  loggerSettings,
  loggerSettings.shape.loadRange,
];

describe('watchSnapshotSchema', () => {
  it.each([
    ['watch/Client/Snapshot.swift', /(?<=(let|var) )\w+(?=: \S+$)/gm],
    ['wear/src/main/kotlin/app/sorrel/wear/client/Snapshot.kt', /(?<=val )\w+(?=:)/g],
  ])('has the fields that %s decodes', async (filePath, fieldPattern) => {
    const source = await readFile(path.join(TARGETS_DIRECTORY, filePath), 'utf8');

    expect(source.match(fieldPattern)).toEqual(SCHEMAS.flatMap(({ shape }) => Object.keys(shape)));
  });
});
