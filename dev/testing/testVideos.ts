import path from 'node:path';

/** Each file in `videos/` is one second of a solid colour or silence, encoded as its name states. */
export function getTestVideoPath(fileName: string): string {
  return path.join(__dirname, 'videos', fileName);
}
