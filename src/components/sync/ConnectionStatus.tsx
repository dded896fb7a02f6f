import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { floorToPercent } from '@core/common/numbers';

import { useIsOnline, useUser } from '@/hooks/useAccount';
import { useHistoryProgress, useRejectedEntries } from '@/hooks/useSyncStatus';
import { t } from '@/i18n';

import { Icon, type LucideIcon } from '../Icon';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

function StatusLine({ icon, message }: { icon: LucideIcon; message: string }): ReactNode {
  return (
    <Row gap="sm" aria-live="polite">
      <Icon icon={icon} size={15} color="secondary" />
      <Text variant="caption" color="secondary">
        {message}
      </Text>
    </Row>
  );
}

/** Renders nothing while the server is reachable. */
export function OfflineLine({ message }: { message: string }): ReactNode {
  return useIsOnline() ? null : <StatusLine icon={CloudOff} message={message} />;
}

/** Shows that the app is offline, is downloading history, or holds rejected entries. */
export function ConnectionStatus(): ReactNode {
  const { role } = useUser();
  const historyProgress = useHistoryProgress();
  const rejectedCount = useRejectedEntries().length;
  return (
    <>
      <OfflineLine message={t(role === 'member' ? 'sync.offline' : 'sync.offlineCoach')} />
      {historyProgress !== null && (
        <StatusLine
          icon={CloudDownload}
          message={t('sync.historyProgress', { percent: floorToPercent(historyProgress) })}
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          tone="error"
          icon={CircleAlert}
          message={t('sync.rejectedCount', { count: rejectedCount })}
          action={{ label: t('sync.review'), onPress: () => router.push('/rejected-entries') }}
        />
      )}
    </>
  );
}
