import type { Skeleton } from '../skeleton';

/** From back to front. `middle` is between the far limbs and the torso. */
export type Layer = 'back' | 'farHand' | 'middle' | 'nearHand' | 'front';

/** Returns the SVG of each layer that the item occupies. */
export type Equipment = Partial<Record<Layer, (skeleton: Skeleton) => string>>;

export const EQUIPMENT_COLORS = {
  iron: '#46565A',
  steel: '#879694',
  frame: '#B4BAB5',
  highlight: '#E8ECE9',
  pad: '#6B7B7B',
  wood: '#D5B08C',
  mat: '#DDB5A4',
  band: '#2F8F83',
};
