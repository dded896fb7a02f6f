import type { CatalogEntry } from './CatalogEntry';

export const TRUNK_EXERCISES: CatalogEntry[] = [
  {
    id: 'high-plank',
    name: 'High plank',
    muscleGroup: 'core',
    equipment: 'bodyweight',
    trackingType: 'duration',
    cues: [
      'Stack your shoulders over your hands',
      'Make one line from head to heels',
      'Keep breathing',
    ],
  },
  {
    id: 'forearm-plank',
    name: 'Forearm plank',
    muscleGroup: 'core',
    equipment: 'bodyweight',
    trackingType: 'duration',
    cues: [
      'Set your elbows under your shoulders',
      'Squeeze your glutes, ribs down',
      'Keep breathing',
    ],
  },
  {
    id: 'dead-bug',
    name: 'Dead bug',
    muscleGroup: 'core',
    equipment: 'bodyweight',
    isPerSide: true,
    cues: [
      'Keep your lower back close to the floor',
      'Reach one arm and the opposite leg away',
      'Breathe out as you reach',
    ],
  },
  {
    id: 'bird-dog',
    name: 'Bird dog',
    muscleGroup: 'core',
    equipment: 'bodyweight',
    isPerSide: true,
    cues: [
      'Start with knees under hips',
      'Reach one arm and the opposite leg long',
      'Keep your hips level',
    ],
  },
  {
    id: 'crunch',
    name: 'Crunch',
    muscleGroup: 'core',
    equipment: 'bodyweight',
    cues: [
      'Lie back with your knees bent',
      'Breathe out and curl your ribs toward your hips',
      'Keep your neck relaxed',
    ],
  },
  {
    id: 'lying-leg-raise',
    name: 'Lying leg raise',
    muscleGroup: 'core',
    equipment: 'bodyweight',
    cues: [
      'Press your hands into the floor',
      'Lower your legs slowly',
      'Stop before your back arches',
    ],
  },
  {
    id: 'hollow-hold',
    name: 'Hollow hold',
    muscleGroup: 'core',
    equipment: 'bodyweight',
    trackingType: 'duration',
    cues: [
      'Press your lower back into the floor',
      'Lift your shoulders and legs',
      'Bend your knees to make it easier',
    ],
  },
  {
    id: 'hanging-knee-raise',
    name: 'Hanging knee raise',
    muscleGroup: 'core',
    equipment: 'pullUpBar',
    cues: [
      'Hang still before you start',
      'Draw your knees toward your chest',
      'Lower without swinging',
    ],
  },
  {
    id: 'prone-back-extension',
    name: 'Prone back extension',
    muscleGroup: 'back',
    equipment: 'bodyweight',
    cues: [
      'Lie face down with arms overhead',
      'Lift your chest and legs a little',
      'Keep your eyes on the floor',
    ],
  },
];
