import type { FoodPortion } from '@core/food/catalog';

import type { Database } from '../../db/database';
import { type CatalogFood, storeImportedFoods } from '../storeFoods';
import { readWorkbook, type WorkbookRow } from './readWorkbook';
import { removeSurveyTerms, selectPortions } from './surveyTerms';
import { DESCRIPTION_WORKBOOK, NUTRIENT_WORKBOOK, PORTION_WORKBOOK } from './workbookFormats';

type CodedRow = WorkbookRow<{ code: number }>;
type ProgressReporter = (message: string) => void;

function indexByCode<Row extends CodedRow>(rows: readonly Row[]): Map<number, Row> {
  const rowsByCode = new Map<number, Row>();
  for (const row of rows) {
    if (rowsByCode.has(row.code))
      throw new Error(`${row.location}: food code ${row.code} is a duplicate`);
    rowsByCode.set(row.code, row);
  }
  return rowsByCode;
}

/** Joins the three workbooks. A food without nutrient values is omitted. */
async function readFoods(
  directory: string,
  reportProgress: ProgressReporter,
): Promise<CatalogFood[]> {
  const descriptions = indexByCode(
    await readWorkbook(directory, DESCRIPTION_WORKBOOK, reportProgress),
  );
  const nutrients = indexByCode(await readWorkbook(directory, NUTRIENT_WORKBOOK, reportProgress));
  const portions = new Map<number, FoodPortion[]>();
  for (const row of await readWorkbook(directory, PORTION_WORKBOOK, reportProgress)) {
    portions.set(row.code, [...(portions.get(row.code) ?? []), row]);
  }

  return [...nutrients.values()].map(({ code, location, ...per100g }) => {
    const description = descriptions.get(code);
    if (!description)
      throw new Error(
        `${location}: food code ${code} is not in the "${DESCRIPTION_WORKBOOK.title}" workbook`,
      );
    return {
      id: code,
      name: removeSurveyTerms(description.name),
      aliases: removeSurveyTerms(description.aliases),
      per100g,
      portions: selectPortions(portions.get(code) ?? []),
    };
  });
}

/** Imports USDA's FNDDS "At A Glance" workbooks. Validates all of them before the first write. */
export async function importFoods(
  database: Database,
  directory: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const foods = await readFoods(directory, reportProgress);
  reportProgress('Storing and indexing');
  const storedCount = await storeImportedFoods(database, foods);
  reportProgress(`  Imported: ${storedCount}`);
  reportProgress(`  Skipped as duplicates: ${foods.length - storedCount}`);
}
