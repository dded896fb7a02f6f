import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { listExerciseSets } from '@core/training/exerciseHistory';

import type { ExerciseLogs } from '@/hooks/training/useExerciseLogs';
import { t } from '@/i18n';
import { formatFullDate } from '@/lib/formatDate';
import { openWorkoutLog } from '@/lib/training/trainingRoutes';
import { SPACING } from '@/theme';

import { ListCardItem } from '../../Card';
import { Column } from '../../Layout';
import { ListRow } from '../../ListRow';
import { ScreenList } from '../../ScreenList';
import { Section } from '../../Section';
import { LoggedSetTags } from '../LoggedSetTags';
import { StrengthChartCard } from './StrengthChartCard';

/** The strength chart, above the sets of each workout in its period. */
export function ExerciseLogList(props: ExerciseLogs & { exerciseId: string }): ReactNode {
  const { exerciseId, logs } = props;
  const newestFirstLogs = useMemo(() => [...logs].reverse(), [logs]);
  return (
    <ScreenList
      data={newestFirstLogs}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <Column style={styles.header}>
          <StrengthChartCard {...props} />
          {logs.length > 0 && (
            <Section title={t('training.exerciseHistory.workouts')} detail={String(logs.length)} />
          )}
        </Column>
      }
      renderItem={({ item: log, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === logs.length - 1}>
          <ListRow title={formatFullDate(log.date)} onPress={() => openWorkoutLog(log.id)}>
            <LoggedSetTags sets={listExerciseSets(log, exerciseId)} />
          </ListRow>
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
