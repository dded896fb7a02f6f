import type { CatalogEntry } from './CatalogEntry';

export const PUSH_EXERCISES: CatalogEntry[] = [
  {
    id: 'push-up',
    name: 'Push-up',
    muscleGroup: 'chest',
    equipment: 'bodyweight',
    cues: [
      'Make one line from head to heels',
      'Lower with your elbows angled back',
      'Press the floor away',
    ],
  },
  {
    id: 'knee-push-up',
    name: 'Knee push-up',
    muscleGroup: 'chest',
    equipment: 'bodyweight',
    cues: [
      'Make one line from head to knees',
      'Bring your chest down between your hands',
      'Breathe out as you press',
    ],
  },
  {
    id: 'incline-push-up',
    name: 'Incline push-up',
    muscleGroup: 'chest',
    equipment: 'bench',
    cues: [
      'Put your hands on a steady surface',
      'Lower your chest to the edge',
      'Keep your hips in line',
    ],
  },
  {
    id: 'dumbbell-bench-press',
    name: 'Dumbbell bench press',
    muscleGroup: 'chest',
    equipment: 'dumbbell',
    cues: [
      'Plant your feet and draw your shoulders back',
      'Lower the weights beside your chest',
      'Press up over your shoulders',
    ],
  },
  {
    id: 'barbell-bench-press',
    name: 'Barbell bench press',
    muscleGroup: 'chest',
    equipment: 'barbell',
    cues: [
      'Set the safety arms, or ask for a spot',
      'Lower the bar to your breastbone',
      'Press up and slightly back',
    ],
  },
  {
    id: 'incline-dumbbell-press',
    name: 'Incline dumbbell press',
    muscleGroup: 'chest',
    equipment: 'dumbbell',
    cues: [
      'Keep your back against the bench',
      'Lower to your upper chest',
      'Keep your wrists over your elbows',
    ],
  },
  {
    id: 'dumbbell-floor-press',
    name: 'Dumbbell floor press',
    muscleGroup: 'chest',
    equipment: 'dumbbell',
    cues: [
      'Lie back with your knees bent',
      'Touch your upper arms down gently',
      'Press straight up',
    ],
  },
  {
    id: 'dumbbell-shoulder-press',
    name: 'Dumbbell shoulder press',
    muscleGroup: 'shoulders',
    equipment: 'dumbbell',
    cues: [
      'Start with the weights at your shoulders',
      'Keep your ribs down',
      'Finish with your arms beside your ears',
    ],
  },
  {
    id: 'overhead-press',
    name: 'Overhead press',
    muscleGroup: 'shoulders',
    equipment: 'barbell',
    cues: [
      'Squeeze your glutes and brace',
      'Press the bar close past your face',
      'Finish with the bar over your feet',
    ],
  },
  {
    id: 'front-raise',
    name: 'Front raise',
    muscleGroup: 'shoulders',
    equipment: 'dumbbell',
    cues: [
      'Keep a slight bend in your elbows',
      'Lift to shoulder height',
      'Lower without swinging',
    ],
  },
  {
    id: 'triceps-pushdown',
    name: 'Triceps pushdown',
    muscleGroup: 'arms',
    equipment: 'cable',
    cues: [
      'Keep your elbows by your sides',
      'Push down until your arms are straight',
      'Let the handle rise slowly',
    ],
  },
  {
    id: 'triceps-kickback',
    name: 'Triceps kickback',
    muscleGroup: 'arms',
    equipment: 'dumbbell',
    cues: [
      'Lean forward with a long back',
      'Hold your upper arms still',
      'Straighten your elbows and pause',
    ],
  },
  {
    id: 'bench-dip',
    name: 'Bench dip',
    muscleGroup: 'arms',
    equipment: 'bench',
    cues: [
      'Keep your back close to the bench',
      'Bend your elbows straight behind you',
      'Go only as low as your shoulders like',
    ],
  },
];
