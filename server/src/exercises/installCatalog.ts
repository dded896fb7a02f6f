import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../db/database';
import { EXERCISE_CATALOG } from './catalog';
import { BUNDLED_FILE_DIRECTORY, createFileUrl, FILE_URL_PREFIX } from './exerciseFiles';
import { exercises } from './tables';

async function createBundledUrl(fileName: string): Promise<string> {
  const content = await readFile(path.join(BUNDLED_FILE_DIRECTORY, fileName));
  return createFileUrl('bundled', fileName, content);
}

function replaceBundledUrl(column: AnyPgColumn, currentUrl: SQL): SQL {
  const bundledPrefix = `${FILE_URL_PREFIX}/bundled/`;
  return sql`case when starts_with(${column}, ${bundledPrefix}) then ${currentUrl} else ${column} end`;
}

/**
 * Inserts the missing catalog entries in one statement, so concurrent processes are safe. In an
 * existing row it updates only the URLs of bundled files, which preserves an admin's edits.
 */
export async function installCatalog(database: Database): Promise<void> {
  const rows = await Promise.all(
    EXERCISE_CATALOG.map(async (entry) => ({
      ...entry,
      videoUrl: await createBundledUrl(`${entry.id}.mp4`),
      thumbUrl: await createBundledUrl(`${entry.id}.webp`),
    })),
  );
  await database
    .insert(exercises)
    .values(rows)
    .onConflictDoUpdate({
      target: exercises.id,
      set: {
        videoUrl: replaceBundledUrl(exercises.videoUrl, sql`excluded.video_url`),
        thumbUrl: replaceBundledUrl(exercises.thumbUrl, sql`excluded.thumb_url`),
      },
    });
}
