import path from 'node:path';

import { importFoods } from '../food/usda/importFoods';
import { runCommand } from './runCommand';

runCommand(async (database, [directory]) => {
  if (!directory) throw new Error('Usage: npm run import-foods -w server -- <directory>');
  // npm runs a workspace script in the workspace, and puts the caller's directory in INIT_CWD.
  await importFoods(database, path.resolve(process.env.INIT_CWD ?? '.', directory), console.log);
});
