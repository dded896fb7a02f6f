import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Intake } from '@core/wellbeing/schemas';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { formatEquipment } from '@/lib/exercises/formatExercise';
import { formatAvailableWeekdays } from '@/lib/wellbeing/formatWellbeing';
import { SPACING } from '@/theme';

import { Card } from '../Card';
import { Column } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

function IntakeAnswer({ label, answer }: { label: string; answer: string }): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <Column gap="none" style={!isStacked && styles.row}>
      <Text variant="caption" color="tertiary" style={styles.label}>
        {label}
      </Text>
      <Text color={answer ? 'primary' : 'tertiary'} style={!isStacked && styles.answer}>
        {answer || t('wellbeing.intake.noAnswer')}
      </Text>
    </Column>
  );
}

/** A client's intake, as her coach reads it. */
export function IntakeCard({ intake }: { intake: Intake | undefined }): ReactNode {
  if (!intake) {
    return (
      <Card>
        <Text color="secondary">{t('wellbeing.intake.missing')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      {intake.lifeStage && (
        <Tag tone="body" label={t(`wellbeing.intake.lifeStages.${intake.lifeStage}`)} />
      )}
      <IntakeAnswer
        label={t('wellbeing.intake.experience')}
        answer={t(`wellbeing.intake.experienceLevels.${intake.experience}`)}
      />
      <IntakeAnswer
        label={t('wellbeing.intake.equipment')}
        answer={intake.equipment.map(formatEquipment).join(', ')}
      />
      <IntakeAnswer
        label={t('wellbeing.intake.availableWeekdays')}
        answer={formatAvailableWeekdays(intake)}
      />
      <IntakeAnswer label={t('wellbeing.intake.injuries')} answer={intake.injuries} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  label: { minWidth: 76 },
  answer: { flex: 1 },
});
