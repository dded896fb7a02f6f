import { router, useLocalSearchParams } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { DAILY_METRIC_FIELDS } from '@core/devices/dailyMetrics';

import { ActivityHistory } from '@/components/devices/ActivityHistory';
import { IconButton } from '@/components/IconButton';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { t } from '@/i18n';

export default function ActivityScreen(): ReactNode {
  const params = useLocalSearchParams<{ field?: string }>();
  const field = params.field === 'sleepMin' ? 'sleepMin' : 'steps';
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <NavigationHeader
            title={t('devices.activity.title')}
            trailing={
              <IconButton
                icon={Watch}
                label={t('settings.devices')}
                onPress={() => router.push('/settings/devices')}
              />
            }
          />
          <SegmentedTabs
            options={DAILY_METRIC_FIELDS.map((value) => ({
              value,
              label: t(`devices.activity.${value}`),
            }))}
            value={field}
            onChange={(value) => router.setParams({ field: value })}
          />
        </>
      }
    >
      <ActivityHistory field={field} />
    </Screen>
  );
}
