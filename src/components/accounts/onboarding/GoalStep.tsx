import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';

import { GOAL_QUANTITIES, type goalInputSchema } from '@core/progress/schemas';

import type { FirstGoal } from '@/hooks/accounts/useFinishOnboarding';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

import { IconAvatar } from '../../Avatar';
import { ListCard } from '../../Card';
import { CheckMark } from '../../Checkbox';
import { QuantityField } from '../../forms/QuantityField';
import { ListRow } from '../../ListRow';
import { Touchable } from '../../Touchable';
import { FormStep, type StepProps } from './StepScreen';

const GOAL_OPTIONS = [
  {
    icon: Dumbbell,
    tone: 'training',
    goal: { type: 'workoutsPerWeek', unit: 'workouts', start: 0, target: 3 },
  },
  { icon: Scale, tone: 'body', goal: { type: 'weight', unit: 'kg', start: NaN, target: NaN } },
  {
    icon: Footprints,
    tone: 'nutrition',
    goal: { type: 'steps', unit: 'steps', start: 0, target: 8000 },
  },
] as const;

export const DEFAULT_FIRST_GOAL = GOAL_OPTIONS[0].goal;

interface GoalStepProps extends StepProps {
  form: SchemaForm<z.input<typeof goalInputSchema>, FirstGoal>;
  weightKg: number;
}

export function GoalStep({ form, weightKg, ...stepProps }: GoalStepProps): ReactNode {
  const selectedType = useWatch({ control: form.control, name: 'type' });
  const { type } = (GOAL_OPTIONS.find(({ goal }) => goal.type === selectedType) ?? GOAL_OPTIONS[0])
    .goal;

  useEffect(() => {
    if (type === 'weight') form.setValue('start', weightKg);
  }, [form, type, weightKg]);

  return (
    <FormStep
      {...stepProps}
      form={form}
      title={t('accounts.onboarding.goal.title')}
      message={t('accounts.onboarding.goal.message')}
    >
      <ListCard>
        {GOAL_OPTIONS.map(({ icon, tone, goal }) => (
          <Touchable
            key={goal.type}
            role="radio"
            aria-checked={goal.type === type}
            onPress={() => goal.type !== type && form.reset(goal)}
          >
            <ListRow
              leading={<IconAvatar icon={icon} tone={tone} />}
              title={t(`accounts.onboarding.goal.${goal.type}.title`)}
              subtitle={t(`accounts.onboarding.goal.${goal.type}.message`)}
              trailing={<CheckMark isRadio isChecked={goal.type === type} />}
            />
          </Touchable>
        ))}
      </ListCard>
      <QuantityField
        key={type}
        control={form.control}
        name="target"
        label={t(`accounts.onboarding.goal.${type}.target`)}
        noun={type === 'weight' ? t('common.nouns.weight') : undefined}
        quantity={GOAL_QUANTITIES[type]}
      />
    </FormStep>
  );
}
