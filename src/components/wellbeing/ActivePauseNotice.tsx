import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';

import { findPauseOn } from '@core/wellbeing/pauses';

import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useEndPause } from '@/hooks/wellbeing/useEndPause';
import { t } from '@/i18n';
import { formatPause } from '@/lib/wellbeing/formatWellbeing';

import { Notice } from '../Notice';

export function ActivePauseNotice(): ReactNode {
  const today = useToday();
  const endPause = useEndPause();
  const pause = findPauseOn(useRecords('pauses'), today);
  if (!pause) return null;
  return (
    <Notice
      tone="body"
      icon={CirclePause}
      message={t('wellbeing.pause.todayNotice', { period: formatPause(pause, today) })}
      action={{ label: t('wellbeing.pause.resume'), onPress: () => endPause(pause) }}
    />
  );
}
