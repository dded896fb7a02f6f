import path from 'node:path';

/** The `server/` directory: the parent of `src/` in development and of `dist/` in production. */
export const SERVER_DIRECTORY = path.resolve(__dirname, '..');
