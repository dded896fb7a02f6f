import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { describeError, getErrorBody } from '@/lib/errors';

import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => Promise<unknown>;
}): ReactNode {
  const [retryRequest, isRetrying] = useAction(onRetry);
  const isOffline = getErrorBody(error).code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      tone={isOffline ? 'body' : 'habit'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailed')}
      message={describeError(error)}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        isLoading: isRetrying,
        onPress: retryRequest,
      }}
    />
  );
}
