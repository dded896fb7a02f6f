import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import Watch from 'lucide-react-native/icons/watch';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import type { DataCategory } from '@core/wellbeing/dataCategories';

import type { Tone } from '@/theme';

import { Icon, type LucideIcon } from '../Icon';

const CATEGORY_ICONS: Record<DataCategory, { icon: LucideIcon; color: Tone }> = {
  training: { icon: Dumbbell, color: 'training' },
  food: { icon: Utensils, color: 'nutrition' },
  habits: { icon: CircleCheck, color: 'habit' },
  measurements: { icon: Weight, color: 'body' },
  goals: { icon: Target, color: 'body' },
  photos: { icon: Camera, color: 'body' },
  devices: { icon: Watch, color: 'body' },
  pauses: { icon: CirclePause, color: 'body' },
  intake: { icon: ClipboardPen, color: 'body' },
  checkIns: { icon: HeartPulse, color: 'body' },
  cycle: { icon: Droplet, color: 'training' },
};

export function DataCategoryIcon({ category }: { category: DataCategory }): ReactNode {
  return <Icon {...CATEGORY_ICONS[category]} />;
}
