import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { createQuantitySchema } from '@core/common/fields';
import { getUnitSymbol, QUANTITIES } from '@core/common/quantities';
import type { UnitSystem } from '@core/common/units';
import type { PlanDraft } from '@core/plans/draft';
import { listWorkoutsInWeeks } from '@core/plans/editPlan';
import {
  calculateSteppedLoad,
  LOAD_STEPS,
  repeatWeek,
  type WeekRepetition,
} from '@core/plans/repeatWeek';

import { useExercisesById } from '@/hooks/exercises/useExercises';
import { useUnits } from '@/hooks/useAccount';
import { useSchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { appendUnit, formatNumber } from '@/lib/formatNumber';
import { showToast } from '@/lib/toast';
import { formatLoad } from '@/lib/training/formatTraining';

import { Button } from '../../Button';
import type { Option } from '../../Chips';
import { ChoiceField } from '../../forms/ChoiceField';
import { Notice } from '../../Notice';
import { Sheet } from '../../Sheet';
import { WeekCountField } from './WeekCountField';

const STEP_INTERVALS_WEEKS = [1, 2, 4];

interface RepeatWeekSheetProps {
  draft: PlanDraft;
  sourceWeek: number;
  onChange: (draft: PlanDraft) => void;
  onClose: () => void;
}

function listLoadStepOptions(units: UnitSystem): Option<number>[] {
  const symbol = getUnitSymbol(QUANTITIES.load, units);
  return [
    { value: 0, label: t('plans.repeat.noStep') },
    ...LOAD_STEPS[units].map((value) => ({
      value,
      label: appendUnit(formatNumber(value), symbol),
    })),
  ];
}

/** Shows where the step takes the week's first loaded exercise. */
function LoadPreview({
  draft,
  repetition,
}: {
  draft: PlanDraft;
  repetition: WeekRepetition;
}): ReactNode {
  const { sourceWeek, lastWeek, units } = repetition;
  const exercisesById = useExercisesById();
  const item = listWorkoutsInWeeks(draft, sourceWeek, sourceWeek)
    .flatMap(({ items }) => items)
    .find(({ targetLoadKg }) => targetLoadKg);
  const message = item?.targetLoadKg
    ? t('plans.repeat.preview', {
        name: exercisesById.get(item.exerciseId)?.name ?? t('plans.item.unknown'),
        firstLoad: formatLoad(item.targetLoadKg, units),
        lastLoad: formatLoad(calculateSteppedLoad(item.targetLoadKg, lastWeek, repetition), units),
        week: lastWeek,
      })
    : t('plans.repeat.noLoads');
  return <Notice tone="nutrition" icon={TrendingUp} message={message} />;
}

export function RepeatWeekSheet({
  draft,
  sourceWeek,
  onChange,
  onClose,
}: RepeatWeekSheetProps): ReactNode {
  const units = useUnits();
  const lastWeekQuantity = { ...QUANTITIES.planWeeks, min: sourceWeek + 1 };
  const form = useSchemaForm(
    z.object({
      lastWeek: createQuantitySchema(lastWeekQuantity),
      loadStep: z.number(),
      stepIntervalWeeks: z.int(),
    }),
    { lastWeek: Math.max(draft.weeks, sourceWeek + 1), loadStep: 0, stepIntervalWeeks: 1 },
  );
  const repetition: WeekRepetition = { ...form.watch(), sourceWeek, units };
  const { lastWeek, loadStep } = repetition;
  const replacedCount = listWorkoutsInWeeks(draft, sourceWeek + 1, lastWeek).length;

  const [submitForm] = useSubmit(form, () => {
    onChange(repeatWeek(draft, repetition));
    onClose();
    showToast(t('plans.repeat.done', { sourceWeek, lastWeek }));
  });

  return (
    <Sheet isVisible title={t('plans.repeat.title', { week: sourceWeek })} onClose={onClose}>
      <WeekCountField
        control={form.control}
        name="lastWeek"
        label={t('plans.repeat.lastWeek')}
        hint={lastWeek > draft.weeks ? t('plans.repeat.extension', { lastWeek }) : undefined}
        quantity={lastWeekQuantity}
      />
      <ChoiceField
        control={form.control}
        name="loadStep"
        label={t('plans.repeat.loadStep')}
        options={listLoadStepOptions(units)}
      />
      {loadStep > 0 && (
        <ChoiceField
          control={form.control}
          name="stepIntervalWeeks"
          label={t('plans.repeat.interval')}
          options={STEP_INTERVALS_WEEKS.map((count) => ({
            value: count,
            label: t('plans.weekCount', { count }),
          }))}
        />
      )}
      {loadStep > 0 && lastWeek > sourceWeek && (
        <LoadPreview draft={draft} repetition={repetition} />
      )}
      {replacedCount > 0 && (
        <Notice
          icon={TriangleAlert}
          message={t('plans.replaceWarning', { count: replacedCount })}
        />
      )}
      <Button label={t('plans.repeat.confirm')} onPress={submitForm} />
    </Sheet>
  );
}
