import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { readSheet } from 'read-excel-file/node';
import type * as z from 'zod';

export interface WorkbookFormat<Row> {
  /** The part of the file name that identifies the workbook. */
  title: string;
  /** The column header of each field. */
  headers: Record<keyof Row, string>;
  rowSchema: z.ZodType<Row>;
}

/** `location` names the file and the row, for error messages. */
export type WorkbookRow<Row> = Row & { location: string };

/** Ignores case, spacing and punctuation, which downloads and spreadsheet programs change. */
function normalizeLabel(label: unknown): string {
  return String(label)
    .toLowerCase()
    .replace(/%20|_x000d_|[^a-z0-9]/g, '');
}

async function findWorkbook(directory: string, title: string): Promise<string> {
  const allFileNames = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot read the directory ${directory} (${error.code})`);
  });
  // Excel's lock files start with "~$", and macOS's metadata files with "._".
  const fileNames = allFileNames.filter(
    (name) => /^[^~.].*\.xlsx$/i.test(name) && normalizeLabel(name).includes(normalizeLabel(title)),
  );
  const [fileName] = fileNames;
  if (fileName && fileNames.length === 1) return fileName;
  throw new Error(
    `${directory} must contain one .xlsx file with "${title}" in its name, found ${fileNames.join(' and ') || 'none'}`,
  );
}

/** Finds the first row that contains one of `headers`, and the column of each header. */
function locateColumns(
  fileName: string,
  rows: unknown[][],
  headers: string[],
): { headerIndex: number; columnIndexes: number[] } {
  const labels = headers.map(normalizeLabel);
  const headerIndex = rows.findIndex((cells) =>
    cells.some((cell) => labels.includes(normalizeLabel(cell))),
  );
  const rowLabels = rows[headerIndex]?.map(normalizeLabel);
  if (!rowLabels)
    throw new Error(
      `${fileName}: the first sheet has no header row with "${headers.join('", "')}"`,
    );
  const columnIndexes = labels.map((label) => rowLabels.indexOf(label));
  const missingHeader = headers[columnIndexes.indexOf(-1)];
  if (missingHeader)
    throw new Error(
      `${fileName}, row ${headerIndex + 1}: the column "${missingHeader}" is missing`,
    );
  return { headerIndex, columnIndexes };
}

/** `cells` is in the order of `format.headers`. */
function parseRow<Row>(
  { headers, rowSchema }: WorkbookFormat<Row>,
  cells: unknown[],
  location: string,
): WorkbookRow<Row> {
  const values = Object.fromEntries(
    Object.keys(headers).map((field, index) => [field, cells[index]]),
  );
  const result = rowSchema.safeParse(values);
  if (result.success) return { ...result.data, location };
  const causes = result.error.issues.map(({ path: [field], message }) => {
    const value = values[String(field)];
    return `"${headers[field as keyof Row]}" ${message}, received ${value === null ? 'an empty cell' : JSON.stringify(value)}`;
  });
  throw new Error(`${location}: ${causes.join('; ')}`);
}

/** Reads and validates the data rows of the workbook in `directory` that has `format`. */
export async function readWorkbook<Row>(
  directory: string,
  format: WorkbookFormat<Row>,
  reportProgress: (message: string) => void,
): Promise<WorkbookRow<Row>[]> {
  const fileName = await findWorkbook(directory, format.title);
  reportProgress(`Reading ${fileName}`);
  const sheetRows = await readSheet(path.join(directory, fileName)).catch((error: Error) => {
    throw new Error(`${fileName}: cannot be read as an .xlsx workbook (${error.message})`);
  });
  const { headerIndex, columnIndexes } = locateColumns(
    fileName,
    sheetRows,
    Object.values(format.headers),
  );
  const rows = sheetRows.flatMap((sheetRow, rowIndex) => {
    const cells = columnIndexes.map((columnIndex) => sheetRow[columnIndex] ?? null);
    const isDataRow = rowIndex > headerIndex && cells.some((cell) => cell !== null);
    return isDataRow ? [parseRow(format, cells, `${fileName}, row ${rowIndex + 1}`)] : [];
  });
  if (rows.length === 0)
    throw new Error(`${fileName}: no data rows follow the header in row ${headerIndex + 1}`);
  reportProgress(`  Rows: ${rows.length}`);
  return rows;
}
