import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Badge } from '@core/progress/schemas';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { BADGE_STYLES, BadgeMedal } from '@/components/progress/BadgeMedal';
import {
  CELEBRATION_EMBLEM_SIZE,
  CelebrationScreen,
} from '@/components/progress/CelebrationScreen';
import { useBadgeText } from '@/hooks/progress/useBadgeText';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { getLocalDate } from '@/lib/clock';
import { formatDate } from '@/lib/formatDate';

function BadgeCelebration({ badge }: { badge: Badge }): ReactNode {
  const { title, message } = useBadgeText(badge);
  return (
    <CelebrationScreen
      tone={BADGE_STYLES[badge.kind].tone}
      emblem={<BadgeMedal kind={badge.kind} size={CELEBRATION_EMBLEM_SIZE} />}
      overline={t('progress.badges.earnedOn', { date: formatDate(getLocalDate(badge.earnedAt)) })}
      title={title}
      message={message}
    />
  );
}

export default function BadgeScreen(): ReactNode {
  const { badgeId } = useLocalSearchParams<{ badgeId: string }>();
  const badge = useRecord('badges', badgeId);
  return badge ? <BadgeCelebration badge={badge} /> : <MissingRecordScreen />;
}
