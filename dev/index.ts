import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

// Required on demand, because the native adapters throw when a browser evaluates them.
const { createDevServices }: typeof import('./phoneServices') =
  Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices');

registerApp(createDevServices(process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000'));
