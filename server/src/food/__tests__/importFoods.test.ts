import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import type { TestServer } from '@dev/testing/testServer';
import type { TestUser } from '@dev/testing/testUsers';
import { type SheetRows, writeWorkbook } from '@dev/testing/writeWorkbook';

import { storeEverydayFoods } from '../storeFoods';
import { importFoods } from '../usda/importFoods';

const NUTRIENT_FILE = 'FNDDS Nutrient Values.xlsx';
const NUTRIENT_HEADERS = [
  'Food code',
  'Energy (kcal)',
  'Protein (g)',
  'Carbohydrate (g)',
  'Total Fat (g)',
];
const CODE = 90000001;
const EVERYDAY_CODE = 11111000;
const EXPECTED_FOOD = {
  id: CODE,
  name: 'Quince',
  per100g: { kcal: 57, proteinG: 0.4, carbsG: 15, fatG: 0.1 },
  portions: [{ label: '1 fruit', grams: 92 }],
};

let directory: string;

function writeDescriptions(rows: SheetRows) {
  return writeWorkbook(path.join(directory, 'Foods and Beverages.xlsx'), [
    ['Title'],
    ['Food code', 'Main food description', 'Additional food description'],
    ...rows,
  ]);
}

function writeNutrients(rows: SheetRows) {
  return writeWorkbook(path.join(directory, NUTRIENT_FILE), rows);
}

async function runImport({ context }: TestServer) {
  const messages: string[] = [];
  await importFoods(context.database, directory, (message) => messages.push(message));
  return messages;
}

async function searchFoods({ api }: TestUser, query: string) {
  return (await api.get('/foods', { params: { query } })).data.items;
}

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'sorrel-foods-'));
  await writeDescriptions([
    [CODE, 'Quince, NFS', 'membrillo'],
    [EVERYDAY_CODE, 'Renamed milk', null],
    [90000002, 'Quince without nutrient values', null],
  ]);
  await writeNutrients([
    ['Title'],
    NUTRIENT_HEADERS,
    [CODE, 57, 0.4, 15, 0.1],
    [EVERYDAY_CODE, 60, 3, 5, 3],
  ]);
  await writeWorkbook(path.join(directory, 'Portions and Weights.xlsx'), [
    ['Food code', 'Portion description', 'Portion weight\n(g)'],
    [CODE, '1 fruit', 92],
  ]);
});

afterEach(() => rm(directory, { recursive: true }));

describe('importFoods', () => {
  it('makes a food searchable by a misspelled alias', async ({ server, member }) => {
    await runImport(server);

    expect(await searchFoods(member, 'membrilo')).toEqual([EXPECTED_FOOD]);
  });

  it('corrects a typo that is also an alias of another food', async ({ server, member }) => {
    await writeDescriptions([
      [CODE, 'Persimmon', null],
      [90000002, 'Fruit leather', 'persimon'],
    ]);
    await writeNutrients([NUTRIENT_HEADERS, [CODE, 70, 1, 18, 0], [90000002, 300, 1, 80, 0]]);

    await runImport(server);

    expect((await searchFoods(member, 'persimon'))[0]?.name).toBe('Persimmon');
  });

  it('reports each workbook and the result', async ({ server }) => {
    expect(await runImport(server)).toEqual([
      'Reading Foods and Beverages.xlsx',
      '  Rows: 3',
      'Reading FNDDS Nutrient Values.xlsx',
      '  Rows: 2',
      'Reading Portions and Weights.xlsx',
      '  Rows: 1',
      'Storing and indexing',
      '  Imported: 1',
      '  Skipped as duplicates: 1',
    ]);
  });

  it('stores a food once when it runs twice', async ({ server, member }) => {
    await runImport(server);
    await runImport(server);

    expect(await searchFoods(member, 'quince')).toHaveLength(1);
  });

  it('replaces the foods that an earlier search indexed', async ({ server, member }) => {
    await runImport(server);
    await searchFoods(member, 'quince');
    await writeNutrients([NUTRIENT_HEADERS, [CODE, 99, 1, 1, 1]]);

    await runImport(server);

    expect(await searchFoods(member, 'quince')).toMatchObject([{ per100g: { kcal: 99 } }]);
  });

  it('keeps the name of an everyday food', async ({ server, member }) => {
    await runImport(server);

    expect((await member.api.get(`/foods/${EVERYDAY_CODE}`)).data.name).toBe('Milk, whole');
  });

  it('is not undone by the next server start', async ({ server, member }) => {
    await runImport(server);

    await storeEverydayFoods(server.context.database);

    expect(await searchFoods(member, 'quince')).toHaveLength(1);
  });

  it('accepts reordered columns, empty rows and numbers stored as text', async ({
    server,
    member,
  }) => {
    await writeNutrients([
      [],
      [...NUTRIENT_HEADERS].reverse(),
      [],
      ['0.1', ' 15 ', '0.4', '57', `${CODE}`],
    ]);

    await runImport(server);

    expect(await searchFoods(member, 'quince')).toEqual([EXPECTED_FOOD]);
  });

  it.for([
    [
      [EVERYDAY_CODE, '1,200', 1, 1, 1],
      '"Energy (kcal)" must be a number between 0 and 1000, received "1,200"',
    ],
    [
      [EVERYDAY_CODE, 57, -1, 1, 1],
      '"Protein (g)" must be a number between 0 and 100, received -1',
    ],
    [
      [EVERYDAY_CODE, 57, 1, 1, null],
      '"Total Fat (g)" must be a number between 0 and 100, received an empty cell',
    ],
    [[CODE, 57, 1, 1, 1], 'food code 90000001 is a duplicate'],
    [[90000009, 57, 1, 1, 1], 'food code 90000009 is not in the "Foods and Beverages" workbook'],
  ])('names the file, row and cause for %j', async ([row, expectedCause], { server }) => {
    await writeNutrients([NUTRIENT_HEADERS, [CODE, 57, 1, 1, 1], [], row]);

    await expect(runImport(server)).rejects.toThrow(`${NUTRIENT_FILE}, row 4: ${expectedCause}`);
  });

  it('names a missing column', async ({ server }) => {
    await writeNutrients([NUTRIENT_HEADERS.slice(0, -1), [CODE, 57, 1, 1]]);

    await expect(runImport(server)).rejects.toThrow('row 1: the column "Total Fat (g)" is missing');
  });

  it('names a missing workbook', async ({ server }) => {
    await rm(path.join(directory, NUTRIENT_FILE));

    await expect(runImport(server)).rejects.toThrow(
      '"FNDDS Nutrient Values" in its name, found none',
    );
  });

  it('names a file that is not a workbook', async ({ server }) => {
    await writeFile(path.join(directory, NUTRIENT_FILE), '<html>');

    await expect(runImport(server)).rejects.toThrow(
      `${NUTRIENT_FILE}: cannot be read as an .xlsx workbook`,
    );
  });

  it('keeps the previous import after invalid input', async ({ server, member }) => {
    await runImport(server);
    await writeNutrients([NUTRIENT_HEADERS, [CODE, 99, 1, 1, 1], ['invalid']]);

    await expect(runImport(server)).rejects.toThrow('row 3');

    expect(await searchFoods(member, 'quince')).toEqual([EXPECTED_FOOD]);
  });
});
