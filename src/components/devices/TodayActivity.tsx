import { router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { getTrailingRange } from '@core/common/dates';
import {
  DAILY_METRIC_FIELDS,
  type DailyMetricField,
  getDailyMetricSeries,
} from '@core/devices/dailyMetrics';
import { PROVIDER_DATA_TYPES } from '@core/devices/providers';
import type { DailyMetric } from '@core/devices/schemas';

import { useToday } from '@/hooks/useClock';
import { useRecord, useRecords, useRecordsInRange } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { formatSyncTime } from '@/lib/devices/formatDevices';
import { formatSourceName } from '@/lib/formatSource';

import { IconAvatar } from '../Avatar';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { StackingRow } from '../StackingRow';
import { ActivityTile } from './ActivityTile';

const RECENT_DAY_COUNT = 7;

function TodayTile({
  field,
  metrics,
}: {
  field: DailyMetricField;
  metrics: readonly DailyMetric[];
}): ReactNode {
  const today = useToday();
  const todayMetrics = metrics.filter(({ date }) => date === today);
  const [point] = getDailyMetricSeries(todayMetrics, field);
  const link = useRecord('deviceLinks', point?.source);
  // The Sorrel watch has no link, so its record tells when it last synced.
  const syncedAt =
    link?.lastSyncAt ?? todayMetrics.find(({ source }) => source === point?.source)?.updatedAt;
  return (
    <ActivityTile
      field={field}
      value={point?.value ?? null}
      caption={
        point && syncedAt
          ? `${formatSourceName(point.source)} · ${formatSyncTime(syncedAt, today)}`
          : t('devices.activity.noDataToday')
      }
      onPress={() => router.push(`/activity?field=${field}`)}
    />
  );
}

function NoActivityRow(): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={t('devices.activity.emptyTitle')}
        subtitle={t('devices.activity.emptyMessage', { source: formatSourceName('healthHub') })}
        leading={<IconAvatar icon={Watch} tone="body" />}
        onPress={() => router.push('/settings/devices')}
      />
    </ListCard>
  );
}

export function TodayActivity(): ReactNode {
  const metrics = useRecordsInRange('dailyMetrics', getTrailingRange(useToday(), RECENT_DAY_COUNT));
  const links = useRecords('deviceLinks');
  const hasSource =
    metrics.length > 0 ||
    links.some(
      ({ provider, status }) =>
        status === 'connected' && PROVIDER_DATA_TYPES[provider].includes('steps'),
    );
  return (
    <>
      {hasSource ? (
        <StackingRow>
          {DAILY_METRIC_FIELDS.map((field) => (
            <TodayTile key={field} field={field} metrics={metrics} />
          ))}
        </StackingRow>
      ) : (
        <NoActivityRow />
      )}
      {links
        .filter(({ status }) => status === 'expired')
        .map(({ provider }) => (
          <Notice
            key={provider}
            icon={Link2Off}
            message={t('devices.activity.expired', { source: formatSourceName(provider) })}
            action={{
              label: t('devices.link.reconnect'),
              onPress: () => router.push(`/settings/devices/${provider}`),
            }}
          />
        ))}
    </>
  );
}
