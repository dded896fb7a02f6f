import type { CatalogEntry } from './CatalogEntry';
import { CONDITIONING_EXERCISES } from './conditioning';
import { HIP_EXERCISES } from './hips';
import { LEG_EXERCISES } from './legs';
import { MOBILITY_EXERCISES } from './mobility';
import { PULL_EXERCISES } from './pull';
import { PUSH_EXERCISES } from './push';
import { TRUNK_EXERCISES } from './trunk';

/** The exercises that every server starts with. `npm run render:exercises` draws their files. */
export const EXERCISE_CATALOG: readonly CatalogEntry[] = [
  ...LEG_EXERCISES,
  ...HIP_EXERCISES,
  ...PUSH_EXERCISES,
  ...PULL_EXERCISES,
  ...TRUNK_EXERCISES,
  ...MOBILITY_EXERCISES,
  ...CONDITIONING_EXERCISES,
];
