import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';

import type { WorkoutStatus } from '@core/training/schedule';

import { t } from '@/i18n';

import { Tag, type TagProps } from '../../Tag';

type TaggedStatus = Exclude<WorkoutStatus, 'upcoming'> | 'inProgress';

const TAG_STYLES: Record<TaggedStatus, Omit<TagProps, 'label'>> = {
  done: { tone: 'nutrition', icon: Check },
  today: { tone: 'training' },
  inProgress: { tone: 'training' },
  missed: {},
  skipped: {},
  paused: { tone: 'body', icon: Pause },
};

export function WorkoutStatusTag({ status }: { status: TaggedStatus }): ReactNode {
  return <Tag label={t(`schedule.statuses.${status}`)} {...TAG_STYLES[status]} />;
}
