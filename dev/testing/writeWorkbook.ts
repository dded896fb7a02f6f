import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import archiver from 'archiver';
import escapeHtml from 'escape-html';

export type SheetRows = (string | number | null)[][];

const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function renderRow(cells: SheetRows[number], rowIndex: number): string {
  const cellElements = cells.map((cell, columnIndex) => {
    const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
    if (cell === null) return '';
    return typeof cell === 'number'
      ? `<c r="${address}"><v>${cell}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${escapeHtml(cell)}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
}

/** Writes a minimal .xlsx file with one sheet of at most 26 columns. */
export async function writeWorkbook(filePath: string, rows: SheetRows): Promise<void> {
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets><sheet name="Data" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows.map(renderRow).join('')}</sheetData></worksheet>`,
  };
  const archive = archiver('zip');
  for (const [name, content] of Object.entries(parts)) archive.append(content, { name });
  await Promise.all([pipeline(archive, createWriteStream(filePath)), archive.finalize()]);
}
