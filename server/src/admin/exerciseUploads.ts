import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExerciseFileType } from '@core/admin/exercises';
import { DAY_MS } from '@core/common/dates';

import type { Configuration } from '../configuration';
import type { ServerContext } from '../context';
import { createFileUrl, FILE_URL_PREFIX, getFileDirectory } from '../exercises/exerciseFiles';
import { exercises } from '../exercises/tables';
import { encodeImage } from '../media/encodeImage';
import { convertWriteError } from '../media/uploads';
import { validateVideo } from './validateVideo';

const FILE_EXTENSIONS: Record<ExerciseFileType, string> = { video: 'mp4', thumbnail: 'jpg' };

/** The time that an admin has between uploading a file and saving its exercise. */
const MIN_FILE_LIFETIME_MS = DAY_MS;

/** The rename is atomic, so a repeated upload never truncates a file that is being served. */
async function writeFileAtomically(
  directory: string,
  fileName: string,
  content: Buffer,
): Promise<void> {
  const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
  try {
    await mkdir(directory, { recursive: true });
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, path.join(directory, fileName));
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw convertWriteError(error);
  }
}

/** Validates a video or re-encodes a thumbnail, and returns the URL of the stored file. */
export async function storeExerciseFile(
  configuration: Configuration,
  fileType: ExerciseFileType,
  input: Buffer,
): Promise<string> {
  if (fileType === 'video') validateVideo(input);
  const content = fileType === 'video' ? input : (await encodeImage(input)).thumbnail;
  const contentHash = createHash('sha256').update(content).digest('hex');
  const fileName = `${contentHash}.${FILE_EXTENSIONS[fileType]}`;
  const directory = getFileDirectory(configuration, 'uploaded');
  await writeFileAtomically(directory, fileName, content);
  return createFileUrl('uploaded', fileName, content);
}

export function isUploadedFileUrl(
  configuration: Configuration,
  fileType: ExerciseFileType,
  url: string,
): boolean {
  const urlPattern = new RegExp(
    `^${FILE_URL_PREFIX}/uploaded/[\\da-f]+/[\\da-f]+\\.${FILE_EXTENSIONS[fileType]}$`,
  );
  const directory = getFileDirectory(configuration, 'uploaded');
  return urlPattern.test(url) && existsSync(path.join(directory, path.basename(url)));
}

/** Deletes the uploads that were replaced, or never saved with an exercise. */
export async function purgeUnreferencedFiles(
  { configuration, database }: ServerContext,
  nowMs: number,
): Promise<void> {
  const directory = getFileDirectory(configuration, 'uploaded');
  if (!existsSync(directory)) return;
  const rows = await database.select().from(exercises);
  const referencedNames = new Set(
    rows.flatMap(({ videoUrl, thumbUrl }) => [path.basename(videoUrl), path.basename(thumbUrl)]),
  );
  for (const fileName of await readdir(directory)) {
    if (referencedNames.has(fileName)) continue;
    const filePath = path.join(directory, fileName);
    const { mtimeMs } = await stat(filePath);
    if (nowMs - mtimeMs > MIN_FILE_LIFETIME_MS) await rm(filePath, { force: true });
  }
}
