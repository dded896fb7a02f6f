import EyeOff from 'lucide-react-native/icons/eye-off';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  type Measurement,
  MEASUREMENT_FIELDS,
  type MeasurementField,
} from '@core/progress/schemas';
import type { RecordReader } from '@core/sync/RecordSet';

import { useIsWeightHidden } from '@/hooks/progress/useIsWeightHidden';
import { useMeasurementHistory } from '@/hooks/progress/useMeasurementHistory';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';
import { formatMeasurement } from '@/lib/progress/formatMeasurement';
import { SPACING } from '@/theme';

import { ListCardItem } from '../Card';
import { SingleChoiceChips } from '../Chips';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { ScreenList } from '../ScreenList';
import { MeasurementChartCard } from './MeasurementChartCard';
import { MeasurementRow } from './MeasurementRow';

function ChartPlaceholder({
  field,
  isHidden,
}: {
  field: MeasurementField;
  isHidden: boolean;
}): ReactNode {
  const isMember = useUser().role === 'member';
  return isHidden ? (
    <EmptyState
      icon={EyeOff}
      tone="body"
      title={t('progress.hiddenWeight.title')}
      message={t('progress.hiddenWeight.message')}
    />
  ) : (
    <EmptyState
      icon={TrendingUp}
      tone="body"
      title={t(`progress.fields.${field}.emptyTitle`)}
      message={t(`progress.measurements.${isMember ? 'emptyForMember' : 'emptyForCoach'}`)}
    />
  );
}

interface MeasurementsPanelProps {
  /** Must include measurements, goals, intakes and cycle entries. */
  records: RecordReader;
  onOpenMeasurement?: (measurement: Measurement) => void;
  field: MeasurementField;
  onFieldChange: (field: MeasurementField) => void;
}

/** The chart and history of one field at a time. A list, for a `Screen` that does not scroll. */
export function MeasurementsPanel({
  records,
  onOpenMeasurement,
  field,
  onFieldChange,
}: MeasurementsPanelProps): ReactNode {
  const today = useToday();
  const { units } = useUser();
  const [refreshAccount, isRefreshing] = useAction(useAccount().refresh);
  const isNarrow = useIsNarrowScreen();
  const isHidden = useIsWeightHidden() && field === 'weightKg';
  const { history, loadNextPage } = useMeasurementHistory(records, field);

  return (
    <ScreenList
      data={history}
      keyExtractor={({ measurement }) => measurement.id}
      refreshing={isRefreshing}
      onRefresh={refreshAccount}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <SingleChoiceChips
            isScrollable={!isNarrow}
            label={t('progress.measurements.title')}
            options={MEASUREMENT_FIELDS.map((value) => ({
              value,
              label: t(`progress.fields.${value}.label`),
            }))}
            value={field}
            onChange={onFieldChange}
          />
          {isHidden || history.length === 0 ? (
            <ChartPlaceholder field={field} isHidden={isHidden} />
          ) : (
            <MeasurementChartCard records={records} field={field} />
          )}
        </Column>
      }
      renderItem={({ item: { measurement, value }, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === history.length - 1}>
          <MeasurementRow
            measurement={measurement}
            valueText={
              isHidden ? t('progress.hiddenWeight.value') : formatMeasurement(value, field, units)
            }
            today={today}
            onOpen={onOpenMeasurement}
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
