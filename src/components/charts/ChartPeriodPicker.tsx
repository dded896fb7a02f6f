import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';
import { CHART_PERIODS, type ChartPeriod } from '@/lib/charts/chartPeriods';
import { createStyles, RADII, SPACING } from '@/theme';

import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChartPeriodPickerProps {
  value: ChartPeriod;
  onChange: (period: ChartPeriod) => void;
}

export function ChartPeriodPicker({ value, onChange }: ChartPeriodPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      aria-label={t('progress.chart.timeRange')}
      gap="none"
      justify="space-around"
      wrap
      style={styles.group}
    >
      {CHART_PERIODS.map((period) => (
        <Touchable
          key={period}
          role="radio"
          aria-label={t(`progress.chart.periods.${period}.name`)}
          aria-checked={period === value}
          onPress={() => onChange(period)}
        >
          <View style={[styles.option, period === value && styles.selectedOption]}>
            <Text variant="label" color={period === value ? 'primary' : 'tertiary'} align="center">
              {t(`progress.chart.periods.${period}.abbreviation`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  group: { marginVertical: -SPACING.sm },
  option: { padding: SPACING.sm, borderRadius: RADII.round, backgroundColor: palette.surface },
  selectedOption: { backgroundColor: palette.background },
}));
