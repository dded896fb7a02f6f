import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClientDetail, DayStatus } from '@core/coaching/schemas';
import { getIsoWeekday, type IsoDate } from '@core/common/dates';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { formatWeekday } from '@/lib/formatDate';
import { createStyles, type Tone, usePalette } from '@/theme';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const CELL_SIZE = 22;

interface StatusRowProps {
  title: string;
  tone: Tone;
  dates: readonly IsoDate[];
  statuses: readonly DayStatus[];
}

function StatusCell({ status, tone }: { status: DayStatus; tone: Tone }): ReactNode {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].fill;
  return (
    <View style={[styles.cell, status === 'done' ? { backgroundColor } : styles[status]]}>
      {status === 'done' && <Icon isFixedSize icon={Check} size={14} color="inverse" />}
      {status === 'paused' && <Icon isFixedSize icon={Pause} size={12} color="body" />}
    </View>
  );
}

function StatusRow({ title, tone, dates, statuses }: StatusRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const dayLabels = dates.map((date, index) => {
    const statusLabel = t(`coaching.week.statuses.${statuses[index] ?? 'unscheduled'}`);
    return `${formatWeekday(getIsoWeekday(date), 'long')} ${statusLabel}`;
  });
  return (
    <Row
      accessible
      role="img"
      aria-label={`${title}: ${dayLabels.join(', ')}`}
      gap="xs"
      wrap={isLargeText}
      justify="flex-end"
    >
      <Column fill={!isLargeText} style={isLargeText && styles.fullWidthTitle}>
        <Text variant="caption" color="secondary">
          {title}
        </Text>
      </Column>
      <Row gap="xs">
        {statuses.map((status, index) => (
          <StatusCell key={index} status={status} tone={tone} />
        ))}
      </Row>
    </Row>
  );
}

/** The 7-day adherence, and the workouts and habit checks behind it. */
export function AdherenceCard({
  client: { adherence, adherenceGrid },
}: {
  client: ClientDetail;
}): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { dates, workouts, habits } = adherenceGrid;
  return (
    <Card>
      <Row wrap gap="xs" align="flex-end" justify="space-between">
        <Column gap="none">
          <Text role="heading" variant="label" color="secondary">
            {t('coaching.week.title')}
          </Text>
          <Text variant="numberLarge">
            {adherence.percent === null ? '–' : `${adherence.percent}%`}
          </Text>
        </Column>
        <Text variant="caption" color="tertiary" align={isLargeText ? 'left' : 'right'}>
          {adherence.percent === null
            ? t('coaching.week.nothingScheduled')
            : `${t('coaching.week.workoutCompletion', adherence.workouts)}\n${t('coaching.week.habitCompletion', adherence.habits)}`}
        </Text>
      </Row>
      <Column gap="sm">
        <Row aria-hidden gap="xs" justify="flex-end">
          {dates.map((date) => (
            <Text
              key={date}
              variant="label"
              color="secondary"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.weekday}
            >
              {formatWeekday(getIsoWeekday(date), 'narrow')}
            </Text>
          ))}
        </Row>
        <StatusRow
          title={t('coaching.workouts.title')}
          tone="training"
          dates={dates}
          statuses={workouts}
        />
        {habits.map(({ id, title, statuses }) => (
          <StatusRow key={id} title={title} tone="habit" dates={dates} statuses={statuses} />
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  fullWidthTitle: { width: '100%' },
  weekday: { width: CELL_SIZE, letterSpacing: 0 },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  missed: { borderWidth: 1, borderColor: palette.text.tertiary },
  due: { borderWidth: 1, borderColor: palette.text.tertiary, borderStyle: 'dashed' },
  paused: { backgroundColor: palette.body.tint },
  unscheduled: { backgroundColor: palette.surfaceInset },
}));
