import type { Movement } from '../animation';
import { ARM_MOVEMENTS } from './arms';
import { CONDITIONING_MOVEMENTS } from './conditioning';
import { GLUTE_MOVEMENTS } from './glutes';
import { HANG_MOVEMENTS } from './hangs';
import { HINGE_MOVEMENTS } from './hinges';
import { LEG_MACHINE_MOVEMENTS } from './legMachines';
import { LUNGE_MOVEMENTS } from './lunges';
import { MOBILITY_MOVEMENTS } from './mobility';
import { PRESS_MOVEMENTS } from './presses';
import { PULL_MOVEMENTS } from './pulls';
import { SQUAT_MOVEMENTS } from './squats';
import { TRUNK_MOVEMENTS } from './trunk';

/** Keyed by the ids of the exercise catalog. */
export const MOVEMENTS: Record<string, Movement> = {
  ...SQUAT_MOVEMENTS,
  ...LEG_MACHINE_MOVEMENTS,
  ...LUNGE_MOVEMENTS,
  ...HINGE_MOVEMENTS,
  ...GLUTE_MOVEMENTS,
  ...PRESS_MOVEMENTS,
  ...ARM_MOVEMENTS,
  ...PULL_MOVEMENTS,
  ...HANG_MOVEMENTS,
  ...TRUNK_MOVEMENTS,
  ...MOBILITY_MOVEMENTS,
  ...CONDITIONING_MOVEMENTS,
};

/** The stills that the app bundles, keyed by file name. */
export const ILLUSTRATIONS: Record<string, Movement> = {
  lunge: LUNGE_MOVEMENTS['reverse-lunge'],
  plank: TRUNK_MOVEMENTS['high-plank'],
  squat: SQUAT_MOVEMENTS['goblet-squat'],
  deadlift: HINGE_MOVEMENTS['romanian-deadlift'],
  stretch: { ...MOBILITY_MOVEMENTS['hip-flexor-stretch'], equipment: [] },
};
