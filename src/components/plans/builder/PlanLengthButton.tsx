import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { QUANTITIES } from '@core/common/quantities';
import type { PlanDraft } from '@core/plans/draft';
import { listWorkoutsInWeeks, resizePlan } from '@core/plans/editPlan';
import { planSchema } from '@core/plans/schemas';

import { useSchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { createStyles, RADII, SPACING } from '@/theme';

import { Button } from '../../Button';
import { Notice } from '../../Notice';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { WeekCountField } from './WeekCountField';

const lengthSchema = planSchema.pick({ weeks: true });

interface PlanLengthProps {
  draft: PlanDraft;
  onChange: (draft: PlanDraft) => void;
}

function PlanLengthSheet({
  draft,
  onChange,
  onClose,
}: PlanLengthProps & { onClose: () => void }): ReactNode {
  const form = useSchemaForm(lengthSchema, { weeks: draft.weeks });
  const weeks = useWatch({ control: form.control, name: 'weeks' });
  const count = weeks ? listWorkoutsInWeeks(draft, weeks + 1, draft.weeks).length : 0;
  const dropsWorkouts = count > 0;
  const [submitForm] = useSubmit(form, () => {
    if (weeks !== draft.weeks) onChange(resizePlan(draft, weeks));
    onClose();
  });

  return (
    <Sheet isVisible title={t('plans.length.title')} onClose={onClose}>
      <WeekCountField
        control={form.control}
        name="weeks"
        label={t('plans.weeks')}
        quantity={QUANTITIES.planWeeks}
      />
      {dropsWorkouts && (
        <Notice
          icon={TriangleAlert}
          message={t('plans.length.dropWarning', { count, week: weeks })}
        />
      )}
      <Button
        variant={dropsWorkouts ? 'destructive' : 'primary'}
        label={dropsWorkouts ? t('plans.length.drop', { count }) : t('common.done')}
        onPress={submitForm}
      />
    </Sheet>
  );
}

export function PlanLengthButton({ draft, onChange }: PlanLengthProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const length = t('plans.weekCount', { count: draft.weeks });
  return (
    <>
      <Touchable
        aria-label={t('plans.length.label', { length })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="captionMedium">{length}</Text>
      </Touchable>
      {isOpen && (
        <PlanLengthSheet draft={draft} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.round,
    backgroundColor: palette.surface,
  },
}));
