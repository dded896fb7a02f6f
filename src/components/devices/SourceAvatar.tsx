import Activity from 'lucide-react-native/icons/activity';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Scale from 'lucide-react-native/icons/scale';
import Utensils from 'lucide-react-native/icons/utensils';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import type { Provider } from '@core/sync/recordFields';

import { IconAvatar } from '../Avatar';

const AVATARS = {
  healthHub: { icon: HeartPulse, tone: 'training' },
  watchA: { icon: Watch, tone: 'habit' },
  bandB: { icon: Activity, tone: 'nutrition' },
  foodApp: { icon: Utensils, tone: 'nutrition' },
  scaleC: { icon: Scale, tone: 'body' },
} as const;

export function SourceAvatar({ provider }: { provider: Provider }): ReactNode {
  return <IconAvatar {...AVATARS[provider]} />;
}
