import type { ReactNode } from 'react';

import { getTrailingRange, type IsoDate } from '@core/common/dates';
import { calculateWeeklyAverage, DAILY_METRIC_FIELDS } from '@core/devices/dailyMetrics';
import type { RecordReader } from '@core/sync/RecordSet';

import { t } from '@/i18n';
import { getToday } from '@/lib/clock';

import { Section } from '../Section';
import { StackingRow } from '../StackingRow';
import { ActivityTile } from './ActivityTile';

const DAY_COUNT = 7;

interface ActivitySummaryProps {
  /** Must hold the `dailyMetrics` of today and the 7 days before. */
  records: RecordReader;
  /** The client's date, if it can differ from this phone's. */
  today?: IsoDate;
}

/** A client's average steps and sleep. Renders nothing for a week without data. */
export function ActivitySummary({ records, today = getToday() }: ActivitySummaryProps): ReactNode {
  const metrics = records.listInRange('dailyMetrics', getTrailingRange(today, DAY_COUNT));
  if (metrics.length === 0) return null;
  return (
    <Section
      title={t('devices.activity.title')}
      detail={t('devices.activity.recentDays', { count: DAY_COUNT })}
    >
      <StackingRow>
        {DAILY_METRIC_FIELDS.map((field) => {
          const average = calculateWeeklyAverage(records, field, today);
          const caption = t(
            average === null ? 'devices.activity.noData' : 'devices.activity.dailyAverage',
          );
          return <ActivityTile key={field} field={field} value={average} caption={caption} />;
        })}
      </StackingRow>
    </Section>
  );
}
