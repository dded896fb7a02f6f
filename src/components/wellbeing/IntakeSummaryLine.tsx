import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Intake, INTAKE_ID } from '@core/wellbeing/schemas';

import { useClientRecords } from '@/hooks/useClientRecords';
import { t } from '@/i18n';
import { formatEquipment } from '@/lib/exercises/formatExercise';
import { joinDetails } from '@/lib/joinDetails';
import { formatAvailableWeekdays } from '@/lib/wellbeing/formatWellbeing';
import { SPACING } from '@/theme';

import { Column } from '../Layout';
import { Skeleton } from '../Skeleton';
import { Tag } from '../Tag';
import { Text } from '../Text';

function IntakeSummary({ intake }: { intake: Intake }): ReactNode {
  const { experience, equipment, injuries, lifeStage } = intake;
  return (
    <Column gap="xs" style={styles.summary}>
      {lifeStage && <Tag tone="body" label={t(`wellbeing.intake.lifeStages.${lifeStage}`)} />}
      <Text variant="caption" color="secondary">
        {joinDetails(
          t(`wellbeing.intake.experienceLevels.${experience}`),
          formatAvailableWeekdays(intake),
          equipment.map(formatEquipment).join(', '),
        )}
      </Text>
      {injuries ? (
        <Text variant="captionMedium">{t('wellbeing.intake.injuriesSummary', { injuries })}</Text>
      ) : null}
    </Column>
  );
}

/** A client's intake inside a list row, which the coach reads before she assigns a plan. */
export function IntakeSummaryLine({ memberId }: { memberId: string }): ReactNode {
  const { data: records, isPending } = useClientRecords(memberId, { collections: ['intakes'] });
  const intake = records?.get('intakes', INTAKE_ID);
  if (isPending) return <Skeleton height={14} width="70%" />;
  if (intake) return <IntakeSummary intake={intake} />;
  return (
    <Text variant="caption" color="tertiary">
      {t(records ? 'wellbeing.intake.missing' : 'wellbeing.intake.loadFailed')}
    </Text>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: SPACING.xs } });
