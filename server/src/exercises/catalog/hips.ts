import type { CatalogEntry } from './CatalogEntry';

export const HIP_EXERCISES: CatalogEntry[] = [
  {
    id: 'deadlift',
    name: 'Deadlift',
    muscleGroup: 'hamstrings',
    equipment: 'barbell',
    cues: [
      'Start with the bar over the middle of your feet',
      'Brace, and keep your back long',
      'Push the floor away and stand tall',
    ],
  },
  {
    id: 'romanian-deadlift',
    name: 'Romanian deadlift',
    muscleGroup: 'hamstrings',
    equipment: 'barbell',
    cues: [
      'Soften your knees and send your hips back',
      'Keep the bar close to your legs',
      'Stop when your hips stop moving',
    ],
  },
  {
    id: 'dumbbell-romanian-deadlift',
    name: 'Dumbbell Romanian deadlift',
    muscleGroup: 'hamstrings',
    equipment: 'dumbbell',
    cues: [
      'Send your hips back, knees soft',
      'Slide the weights down your legs',
      'Squeeze your glutes to stand',
    ],
  },
  {
    id: 'single-leg-deadlift',
    name: 'Single-leg deadlift',
    muscleGroup: 'hamstrings',
    equipment: 'dumbbell',
    isPerSide: true,
    cues: [
      'Reach your free heel behind you',
      'Keep your hips level',
      'Move chest and leg as one line',
    ],
  },
  {
    id: 'kettlebell-deadlift',
    name: 'Kettlebell deadlift',
    muscleGroup: 'hamstrings',
    equipment: 'kettlebell',
    cues: [
      'Start with the bell between your feet',
      'Hips back, arms long',
      'Stand tall without leaning back',
    ],
  },
  {
    id: 'good-morning',
    name: 'Good morning',
    muscleGroup: 'hamstrings',
    equipment: 'barbell',
    cues: [
      'Hold the bar firmly on your upper back',
      'Fold at the hips with a long spine',
      'Bring your hips forward to rise',
    ],
  },
  {
    id: 'seated-leg-curl',
    name: 'Seated leg curl',
    muscleGroup: 'hamstrings',
    equipment: 'machine',
    cues: [
      'Set the pad just above your heels',
      'Pull your heels under the seat',
      'Let your legs straighten slowly',
    ],
  },
  {
    id: 'barbell-hip-thrust',
    name: 'Barbell hip thrust',
    muscleGroup: 'glutes',
    equipment: 'barbell',
    cues: [
      'Rest your shoulder blades on the bench',
      'Drive up through your heels',
      'Finish with ribs down and shins upright',
    ],
  },
  {
    id: 'glute-bridge',
    name: 'Glute bridge',
    muscleGroup: 'glutes',
    equipment: 'bodyweight',
    cues: [
      'Bring your heels close to your hips',
      'Lift until hips line up with knees and shoulders',
      'Squeeze, then lower slowly',
    ],
  },
  {
    id: 'single-leg-glute-bridge',
    name: 'Single-leg glute bridge',
    muscleGroup: 'glutes',
    equipment: 'bodyweight',
    isPerSide: true,
    cues: [
      'Hold one leg in the air',
      'Press through the heel on the floor',
      'Keep your hips level',
    ],
  },
  {
    id: 'donkey-kick',
    name: 'Donkey kick',
    muscleGroup: 'glutes',
    equipment: 'bodyweight',
    isPerSide: true,
    cues: [
      'Start with hands under shoulders',
      'Press your heel toward the ceiling',
      'Stop before your lower back arches',
    ],
  },
  {
    id: 'cable-kickback',
    name: 'Cable kickback',
    muscleGroup: 'glutes',
    equipment: 'cable',
    isPerSide: true,
    cues: [
      'Lean forward and hold the frame',
      'Sweep your leg back from the hip',
      'Keep your lower back still',
    ],
  },
];
