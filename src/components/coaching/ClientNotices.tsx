import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';

import type { AttentionReason, ClientDetail } from '@core/coaching/schemas';

import { t } from '@/i18n';
import { openWorkoutLog } from '@/lib/coaching/openWorkoutLog';
import { joinDetails } from '@/lib/joinDetails';
import { formatPause } from '@/lib/wellbeing/formatWellbeing';

import { Column } from '../Layout';
import { Notice } from '../Notice';
import { REASON_STYLES } from './AttentionTags';

/** Opens the screen on which the coach resolves `reason`. */
function openReasonScreen(
  reason: AttentionReason,
  { id: memberId, painLogId }: ClientDetail,
): void {
  if (reason === 'reportedPain' && painLogId) openWorkoutLog({ memberId, id: painLogId });
  else if (reason === 'unreadCheckIn') router.push(`/clients/${memberId}/check-ins`);
  else if (reason === 'noPlan' || reason === 'planEnding')
    router.push(`/assign-plan?memberId=${memberId}`);
  else router.push(`/thread/${memberId}`);
}

/** The client's pause, and each attention reason with its action. */
export function ClientNotices({ client }: { client: ClientDetail }): ReactNode {
  const { attentionReasons, pause, today } = client;
  if (attentionReasons.length === 0 && !pause) return null;
  return (
    <Column gap="sm">
      {pause && (
        <Notice
          tone="body"
          icon={CirclePause}
          message={joinDetails(
            formatPause(pause, today),
            pause.reason !== 'other' && t(`wellbeing.pause.reasons.${pause.reason}`),
          )}
        />
      )}
      {attentionReasons.map((reason) => (
        <Notice
          key={reason}
          {...REASON_STYLES[reason]}
          message={t(`coaching.notices.${reason}.message`)}
          action={{
            label: t(`coaching.notices.${reason}.action`),
            onPress: () => openReasonScreen(reason, client),
          }}
        />
      ))}
    </Column>
  );
}
