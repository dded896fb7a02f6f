import type { CatalogEntry } from './CatalogEntry';

export const PULL_EXERCISES: CatalogEntry[] = [
  {
    id: 'bent-over-row',
    name: 'Bent-over row',
    muscleGroup: 'back',
    equipment: 'barbell',
    cues: [
      'Fold at the hips with a long back',
      'Pull the bar to your lower ribs',
      'Lower it without lifting your chest',
    ],
  },
  {
    id: 'one-arm-dumbbell-row',
    name: 'One-arm dumbbell row',
    muscleGroup: 'back',
    equipment: 'dumbbell',
    isPerSide: true,
    cues: [
      'Support yourself on the bench',
      'Draw your elbow toward your hip',
      'Keep your shoulders level',
    ],
  },
  {
    id: 'lat-pulldown',
    name: 'Lat pulldown',
    muscleGroup: 'back',
    equipment: 'cable',
    cues: [
      'Sit tall and lean back a little',
      'Pull the bar to your collarbones',
      'Let your arms straighten slowly',
    ],
  },
  {
    id: 'seated-cable-row',
    name: 'Seated cable row',
    muscleGroup: 'back',
    equipment: 'cable',
    cues: [
      'Sit tall with soft knees',
      'Pull the handle to your waist',
      'Reach forward without rounding',
    ],
  },
  {
    id: 'band-row',
    name: 'Seated band row',
    muscleGroup: 'back',
    equipment: 'band',
    cues: [
      'Loop the band securely around your feet',
      'Draw your elbows past your ribs',
      'Release slowly',
    ],
  },
  {
    id: 'pull-up',
    name: 'Pull-up',
    muscleGroup: 'back',
    equipment: 'pullUpBar',
    cues: [
      'Start from straight arms',
      'Pull your elbows down to your ribs',
      'Lower all the way with control',
    ],
  },
  {
    id: 'dead-hang',
    name: 'Dead hang',
    muscleGroup: 'back',
    equipment: 'pullUpBar',
    trackingType: 'duration',
    cues: [
      'Wrap your thumbs around the bar',
      'Let your body hang long',
      'Step down before your grip gives out',
    ],
  },
  {
    id: 'face-pull',
    name: 'Face pull',
    muscleGroup: 'shoulders',
    equipment: 'cable',
    cues: [
      'Set the rope at eye level',
      'Pull toward your face, elbows wide',
      'Pause, then return slowly',
    ],
  },
  {
    id: 'biceps-curl',
    name: 'Biceps curl',
    muscleGroup: 'arms',
    equipment: 'dumbbell',
    cues: ['Keep your elbows by your sides', 'Curl without leaning back', 'Lower all the way'],
  },
  {
    id: 'band-curl',
    name: 'Band curl',
    muscleGroup: 'arms',
    equipment: 'band',
    cues: [
      'Stand on the middle of the band',
      'Curl with straight wrists',
      'Resist the band on the way down',
    ],
  },
];
