import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AttentionReason, ClientSummary } from '@core/coaching/schemas';

import { t } from '@/i18n';
import { formatPause } from '@/lib/wellbeing/formatWellbeing';
import { SPACING, type Tone } from '@/theme';

import type { LucideIcon } from '../Icon';
import { Row } from '../Layout';
import { Tag } from '../Tag';

export const REASON_STYLES: Record<AttentionReason, { icon: LucideIcon; tone: Tone }> = {
  reportedPain: { icon: TriangleAlert, tone: 'training' },
  awaitingReply: { icon: MessageCircle, tone: 'nutrition' },
  inactive: { icon: Moon, tone: 'habit' },
  unreadCheckIn: { icon: HeartPulse, tone: 'nutrition' },
  lowAdherence: { icon: TrendingDown, tone: 'habit' },
  noPlan: { icon: ClipboardList, tone: 'body' },
  planEnding: { icon: CalendarClock, tone: 'body' },
};

/** A client's attention reasons and her pause. */
export function AttentionTags({
  client: { attentionReasons, pause, today },
}: {
  client: ClientSummary;
}): ReactNode {
  if (attentionReasons.length === 0 && !pause) return null;
  return (
    <Row wrap gap="xs" style={styles.tags}>
      {attentionReasons.map((reason) => (
        <Tag key={reason} label={t(`coaching.reasons.${reason}`)} {...REASON_STYLES[reason]} />
      ))}
      {pause && <Tag icon={CirclePause} label={formatPause(pause, today)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { marginTop: SPACING.xs } });
