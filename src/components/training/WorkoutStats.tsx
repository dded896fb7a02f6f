import type { ReactNode } from 'react';

import type { WorkoutLog } from '@core/training/schemas';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { createStyles } from '@/theme';

import { Card, ListCard } from '../Card';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

/** Minutes, sets and effort. Omits a figure that the log lacks. */
export function WorkoutStats({ log }: { log: WorkoutLog }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // With large text a label precedes its value, where "Set 1" would read as an ordinal.
  const getPluralCount = (count: number): number => (isLargeText ? 2 : count);
  const stats = [
    {
      label: t('training.stats.minutes', { count: getPluralCount(log.durationMin) }),
      value: log.durationMin,
    },
    {
      label: t('training.stats.sets', { count: getPluralCount(log.sets.length) }),
      value: log.sets.length || null,
    },
    { label: t('training.stats.effort'), value: log.rpe },
  ].filter(({ value }) => value !== null);

  if (isLargeText) {
    return (
      <ListCard>
        {stats.map(({ label, value }) => (
          <ListRow
            key={label}
            title={label}
            titleVariant="bodyMedium"
            trailing={<Text variant="numberMedium">{value}</Text>}
          />
        ))}
      </ListCard>
    );
  }
  return (
    <Card>
      <Row gap="none">
        {stats.map(({ label, value }, index) => (
          <Column key={label} accessible fill gap="xs" style={index > 0 && styles.divided}>
            <Text variant="numberMedium" align="center">
              {value}
            </Text>
            <Text variant="label" color="tertiary" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  divided: { borderLeftWidth: 1, borderLeftColor: palette.border },
}));
