import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { PALETTES } from '@/theme/tokens';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');

describe('watch themes', () => {
  it.each([
    'targets/watch/Views/Theme.swift',
    'targets/wear/src/main/kotlin/app/sorrel/wear/ui/Theme.kt',
  ])('%s uses only colors of the dark palette', async (filePath) => {
    const source = await readFile(path.join(PROJECT_DIRECTORY, filePath), 'utf8');

    const colors = source.match(/(?<=0x(FF)?)[0-9A-F]{6}\b/g);

    expect(colors?.filter((color) => !JSON.stringify(PALETTES.dark).includes(color))).toEqual([]);
  });
});
