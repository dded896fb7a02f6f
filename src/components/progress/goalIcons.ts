import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Percent from 'lucide-react-native/icons/percent';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';

import type { GoalType } from '@core/progress/schemas';

import type { Tone } from '@/theme';

import type { LucideIcon } from '../Icon';

export const GOAL_ICONS: Record<GoalType, { icon: LucideIcon; tone: Tone }> = {
  weight: { icon: Scale, tone: 'body' },
  bodyFat: { icon: Percent, tone: 'body' },
  measurement: { icon: Ruler, tone: 'body' },
  steps: { icon: Footprints, tone: 'body' },
  workoutsPerWeek: { icon: Dumbbell, tone: 'training' },
  custom: { icon: Target, tone: 'habit' },
};
