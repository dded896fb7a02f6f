import type { ReactNode } from 'react';

import { getStringField } from '@core/sync/registry';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { t, translateErrorCode } from '@/i18n';
import { formatFullDate } from '@/lib/formatDate';
import type { OutboxEntry } from '@/storage/Outbox';

import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { StackingRow } from '../StackingRow';
import { Text } from '../Text';

export function RejectedEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { sync } = useAccount();
  const confirmAction = useConfirm();
  const [retryEntry, isRetrying] = useAction(() => sync.retryEntry(entry));
  const [discardEntry] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await sync.discardEntry(entry);
  });
  const { collection, record } = entry.change;
  const date = getStringField(record, 'date');

  return (
    <Card>
      <Column gap="xs">
        {date ? (
          <Text variant="label" color="tertiary">
            {formatFullDate(date)}
          </Text>
        ) : null}
        <Text variant="rowTitle">
          {getStringField(record, 'title') ??
            getStringField(record, 'name') ??
            t(`sync.collections.${collection}`)}
        </Text>
        {entry.error && (
          <Text variant="caption" color="error">
            {translateErrorCode(entry.error.code)}
          </Text>
        )}
      </Column>
      <StackingRow gap="sm">
        <Button
          fill
          isCompact
          variant="destructive"
          label={t('sync.discard')}
          onPress={discardEntry}
        />
        <Button
          fill
          isCompact
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={retryEntry}
        />
      </StackingRow>
    </Card>
  );
}
