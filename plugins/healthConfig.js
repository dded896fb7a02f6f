const HEALTH_CONNECT_PERMISSIONS = [
  'READ_STEPS',
  'READ_SLEEP',
  'READ_EXERCISE',
  'READ_NUTRITION',
  'READ_WEIGHT',
  'READ_BODY_FAT',
  'READ_HEALTH_DATA_IN_BACKGROUND',
];

exports.healthPermissions = HEALTH_CONNECT_PERMISSIONS.map(
  (name) => `android.permission.health.${name}`,
);

exports.healthPlugins = [
  [
    '@kingstinct/react-native-healthkit',
    {
      NSHealthShareUsageDescription:
        'Sorrel reads your steps, sleep, workouts, meals, weight and body fat, so that you and your coach can see them without typing.',
      NSHealthUpdateUsageDescription:
        'Sorrel saves to Health only the workouts that you record with Sorrel on your watch.',
      // The periodic background task reads HealthKit, so background delivery is not needed.
      background: false,
    },
  ],
];
