import type { CatalogEntry } from './CatalogEntry';

export const CONDITIONING_EXERCISES: CatalogEntry[] = [
  {
    id: 'kettlebell-swing',
    name: 'Kettlebell swing',
    muscleGroup: 'conditioning',
    equipment: 'kettlebell',
    cues: [
      'Send the bell back between your legs',
      'Snap your hips forward',
      'Let it float to chest height',
    ],
  },
  {
    id: 'jump-squat',
    name: 'Jump squat',
    muscleGroup: 'conditioning',
    equipment: 'bodyweight',
    cues: ['Dip into a squat', 'Jump tall', 'Land softly with bent knees'],
  },
  {
    id: 'mountain-climber',
    name: 'Mountain climber',
    muscleGroup: 'conditioning',
    equipment: 'bodyweight',
    trackingType: 'duration',
    cues: [
      'Keep your shoulders over your hands',
      'Drive one knee forward at a time',
      'Hold your hips steady',
    ],
  },
  {
    id: 'high-knees',
    name: 'High-knee march',
    muscleGroup: 'conditioning',
    equipment: 'bodyweight',
    trackingType: 'duration',
    cues: ['Stand tall', 'Lift each knee to hip height', 'Swing the opposite arm'],
  },
  {
    id: 'dumbbell-thruster',
    name: 'Dumbbell thruster',
    muscleGroup: 'conditioning',
    equipment: 'dumbbell',
    cues: [
      'Squat with the weights at your shoulders',
      'Stand up fast',
      'Carry that drive into the press',
    ],
  },
];
