import type { CatalogEntry } from './CatalogEntry';

export const MOBILITY_EXERCISES: CatalogEntry[] = [
  {
    id: 'cat-cow',
    name: 'Cat-cow',
    muscleGroup: 'mobility',
    equipment: 'bodyweight',
    trackingType: 'duration',
    cues: [
      'Start on hands and knees',
      'Breathe out and round your back',
      'Breathe in and lift your chest',
    ],
  },
  {
    id: 'childs-pose',
    name: "Child's pose",
    muscleGroup: 'mobility',
    equipment: 'bodyweight',
    trackingType: 'duration',
    cues: ['Sit back toward your heels', 'Reach your hands forward', 'Breathe into your back'],
  },
  {
    id: 'downward-dog',
    name: 'Downward dog',
    muscleGroup: 'mobility',
    equipment: 'bodyweight',
    trackingType: 'duration',
    cues: [
      'Press your hands into the floor',
      'Lift your hips up and back',
      'Bend your knees as much as you need',
    ],
  },
  {
    id: 'hip-flexor-stretch',
    name: 'Hip flexor stretch',
    muscleGroup: 'mobility',
    equipment: 'bodyweight',
    trackingType: 'duration',
    isPerSide: true,
    cues: [
      'Kneel with one foot in front',
      'Tuck your tailbone and ease forward',
      'Reach up and breathe slowly',
    ],
  },
  {
    id: 'cobra-stretch',
    name: 'Cobra stretch',
    muscleGroup: 'mobility',
    equipment: 'bodyweight',
    trackingType: 'duration',
    cues: [
      'Put your hands beside your chest',
      'Lift your chest, hips on the floor',
      'Keep your shoulders away from your ears',
    ],
  },
];
