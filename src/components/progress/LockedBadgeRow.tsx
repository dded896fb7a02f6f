import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LockedBadge } from '@core/progress/lockedBadges';

import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { BadgeMedal } from './BadgeMedal';

export function LockedBadgeRow({ badge: { kind, streak } }: { badge: LockedBadge }): ReactNode {
  const title = t(`progress.badges.kinds.${kind}`);
  return (
    <Row style={styles.row}>
      <BadgeMedal kind={kind} size={50} isLocked />
      <Column gap="xs" fill>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="tertiary">
            {streak
              ? t('progress.badges.daysLeft', { count: streak.requiredDayCount - streak.dayCount })
              : t(`progress.badges.requirements.${kind}`)}
          </Text>
        </Row>
        <ProgressBar
          fraction={streak ? streak.dayCount / streak.requiredDayCount : 0}
          label={title}
          tone="habit"
        />
        {streak?.habitTitle ? (
          <Text variant="caption" color="tertiary">
            {streak.habitTitle}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
