import type { ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DailyMetricField, DailyMetricPoint } from '@core/devices/dailyMetrics';

import { useActivitySeries } from '@/hooks/devices/useActivitySeries';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import type { ChartPeriod } from '@/lib/charts/chartPeriods';
import { formatDailyMetric } from '@/lib/devices/formatDevices';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatSourceName } from '@/lib/formatSource';
import { SPACING } from '@/theme';

import { Button } from '../Button';
import { Card, ListCardItem } from '../Card';
import { ChartPeriodPicker } from '../charts/ChartPeriodPicker';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { ScreenList } from '../ScreenList';
import { Section } from '../Section';
import { Text } from '../Text';
import { ActivityChart } from './ActivityChart';

export function ActivityHistory({ field }: { field: DailyMetricField }): ReactNode {
  const today = useToday();
  const [refreshAccount, isRefreshing] = useAction(useAccount().refresh);
  const [period, setPeriod] = useState<ChartPeriod>('month');
  const { points, range } = useActivitySeries(field, period);
  const rows = useMemo(() => [...points].reverse(), [points]);

  function renderRow({ item, index }: ListRenderItemInfo<DailyMetricPoint>): ReactElement {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
        <ListRow
          title={formatRelativeDate(item.date, today)}
          titleVariant="bodyMedium"
          subtitle={formatSourceName(item.source)}
          accessory={
            <Text variant="numberSmall" isTabular>
              {formatDailyMetric(field, item.value)}
            </Text>
          }
        />
      </ListCardItem>
    );
  }

  const header = (
    <Column style={styles.header}>
      <Card>
        <ActivityChart key={field} field={field} points={points} range={range} />
        <ChartPeriodPicker value={period} onChange={setPeriod} />
      </Card>
      <Text variant="caption" color="tertiary">
        {t(rows.length > 0 ? 'devices.activity.oneSource' : 'devices.activity.noHistory')}
      </Text>
      {rows.length > 0 ? (
        <Section title={t('devices.activity.byDay')} />
      ) : (
        <Button
          variant="secondary"
          label={t('devices.activity.checkDevices')}
          onPress={() => router.push('/settings/devices')}
        />
      )}
    </Column>
  );

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ date }) => date}
      renderItem={renderRow}
      ListHeaderComponent={header}
      refreshing={isRefreshing}
      onRefresh={refreshAccount}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
