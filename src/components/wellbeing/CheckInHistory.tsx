import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sortByDate } from '@core/common/dates';
import type { CheckIn } from '@core/wellbeing/schemas';

import { t } from '@/i18n';
import { formatFullDate, formatShortDate } from '@/lib/formatDate';
import { SPACING } from '@/theme';

import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { ScreenList } from '../ScreenList';
import { Section } from '../Section';
import { CheckInCard } from './CheckInCard';
import { CheckInTrend } from './CheckInTrend';

const TREND_CHECK_IN_COUNT = 12;

function TrendSection({ checkIns }: { checkIns: readonly CheckIn[] }): ReactNode {
  const recentCheckIns = sortByDate(checkIns).slice(-TREND_CHECK_IN_COUNT);
  const [firstCheckIn] = recentCheckIns;
  if (!firstCheckIn || recentCheckIns.length === 1) return null;
  return (
    <Section
      title={t('wellbeing.checkIn.trend')}
      detail={t('wellbeing.checkIn.trendStart', { date: formatShortDate(firstCheckIn.date) })}
    >
      <CheckInTrend checkIns={recentCheckIns} />
    </Section>
  );
}

/** The latest check-in, the trend, and then the earlier check-ins. */
export function CheckInHistory({ checkIns }: { checkIns: readonly CheckIn[] }): ReactNode {
  return (
    <ScreenList
      data={sortByDate(checkIns).reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Column style={styles.item}>
          <CheckInCard checkIn={item} dateLabel={formatFullDate(item.date)} />
          {index === 0 && <TrendSection checkIns={checkIns} />}
        </Column>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={HeartPulse}
          tone="body"
          title={t('wellbeing.checkIn.emptyTitle')}
          message={t('wellbeing.checkIn.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
