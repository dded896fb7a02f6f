import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';

import { Tag } from '../Tag';

/** Keeps its width beside a long title. Renders nothing for zero. */
export function StreakTag({ streak }: { streak: number }): ReactNode {
  if (streak === 0) return null;
  return (
    <View>
      <Tag tone="habit" icon={Flame} label={t('habits.dayCount', { count: streak })} />
    </View>
  );
}
