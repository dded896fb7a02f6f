import type { ReactNode } from 'react';

import {
  calculateBestStreak,
  calculateCurrentStreak,
  findNextBadgeLevel,
} from '@core/habits/streaks';

import { t } from '@/i18n';
import { formatNumber } from '@/lib/formatNumber';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import type { HabitHistoryProps } from './RecentChecks';

function StreakStatistic({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}, ${t('habits.dayCount', { count })}`}
      gap="xs"
      fill
    >
      <Text variant="label" color="tertiary">
        {label}
      </Text>
      <Row gap="xs" align="baseline" wrap>
        <Text variant="numberLarge">{formatNumber(count)}</Text>
        <Text color="tertiary">{t('habits.dayUnit', { count })}</Text>
      </Row>
    </Column>
  );
}

function BadgeProgress({ streak, level }: { streak: number; level: number }): ReactNode {
  const label = t('habits.nextBadge', { count: level - streak, level });
  return (
    <Column gap="sm">
      <ProgressBar fraction={streak / level} tone="habit" label={label} />
      <Text aria-hidden variant="caption" color="tertiary">
        {label}
      </Text>
    </Column>
  );
}

export function StreakSummary({ records, habit, today }: HabitHistoryProps): ReactNode {
  const streak = calculateCurrentStreak(records, habit, today);
  const level = habit.active ? findNextBadgeLevel(records, habit.id) : undefined;
  return (
    <Card>
      <Row align="flex-end">
        <StreakStatistic label={t('habits.currentStreak')} count={streak} />
        <StreakStatistic
          label={t('habits.bestStreak')}
          count={calculateBestStreak(records, habit, today)}
        />
      </Row>
      {level !== undefined && level > streak && <BadgeProgress streak={streak} level={level} />}
    </Card>
  );
}
