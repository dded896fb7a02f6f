import { PassThrough, type Readable } from 'node:stream';

import archiver, { type ZipEntryData } from 'archiver';
import { type Options, stringify } from 'csv-stringify/sync';

import type { ServerContext } from '../context';
import { listOwnUploads } from '../media/mediaAccess';
import { getMediaFilePath } from '../media/mediaPaths';
import { readExportTables } from './exportTables';

/** The byte order mark makes Excel read UTF-8, and the escaping keeps a formula as text. */
const CSV_OPTIONS: Options = {
  header: true,
  bom: true,
  escape_formulas: true,
  quoted_string: true,
  cast: { boolean: String },
};

/** Returns a ZIP stream. Photos are read from disk one at a time, as the client consumes it. */
export async function createExportArchive(
  { configuration, database, logger }: ServerContext,
  memberId: string,
): Promise<Readable> {
  const archive = archiver('zip');
  // An interrupted upload has a row but no file, so a missing file must not fail the export.
  archive.on('warning', (err) => logger.warn({ err }, 'Export skipped a file'));
  for await (const { name, rows } of readExportTables(database, memberId)) {
    archive.append(JSON.stringify(rows, null, 2), { name: `json/${name}.json` });
    archive.append(stringify(rows, CSV_OPTIONS), { name: `csv/${name}.csv` });
  }

  for (const { path, purpose } of await listOwnUploads(database, memberId)) {
    const entry: ZipEntryData = { name: `photos/${purpose}/${path}`, store: true };
    archive.file(getMediaFilePath(configuration, memberId, path), entry);
  }

  const output = archive.pipe(new PassThrough());
  // After a cancelled download, draining lets the archiver close the photo that it is reading.
  output.once('close', () => archive.abort().resume());
  const destroyOutput = (error: Error): void => void output.destroy(error);
  // A failed read of a photo emits `error` without rejecting `finalize`.
  archive.on('error', destroyOutput);
  archive.finalize().catch(destroyOutput);
  return output;
}
