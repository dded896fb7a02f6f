import { access, constants, mkdir } from 'node:fs/promises';

/** Creates `mediaDirectory` if it is missing, so that a bad value fails at startup. */
export async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
    await access(mediaDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`MEDIA_DIRECTORY must be a writable directory, received ${mediaDirectory}`, {
      cause,
    });
  }
}
