import { type ReactNode, useState } from 'react';

import { bodySizeSchema, createIdentitySchema } from '@core/accounts/onboarding';
import { goalInputSchema } from '@core/progress/schemas';

import { useFinishOnboarding } from '@/hooks/accounts/useFinishOnboarding';
import { useToday } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { BodySizeStep } from './BodySizeStep';
import { DEFAULT_FIRST_GOAL, GoalStep } from './GoalStep';
import { IdentityStep } from './IdentityStep';
import { NotificationsStep } from './NotificationsStep';

/** Owns the forms of all steps, so going back keeps what she typed. */
export function Onboarding(): ReactNode {
  const finishOnboarding = useFinishOnboarding();
  const identitySchema = createIdentitySchema(useToday());
  const identityForm = useSchemaForm(identitySchema, { name: '' });
  const bodySizeForm = useSchemaForm(bodySizeSchema, {});
  const goalForm = useSchemaForm(goalInputSchema, DEFAULT_FIRST_GOAL);
  const [stepIndex, setStepIndex] = useState(0);
  const stepProps = { stepIndex, onStepChange: setStepIndex };

  function saveAnswers(): Promise<void> {
    return finishOnboarding({
      identity: identitySchema.parse(identityForm.getValues()),
      bodySize: bodySizeSchema.parse(bodySizeForm.getValues()),
      goal: goalInputSchema.parse(goalForm.getValues()),
    });
  }

  switch (stepIndex) {
    case 0:
      return <IdentityStep {...stepProps} form={identityForm} />;
    case 1:
      return <BodySizeStep {...stepProps} form={bodySizeForm} />;
    case 2:
      return (
        <GoalStep {...stepProps} form={goalForm} weightKg={bodySizeForm.getValues('weightKg')} />
      );
    default:
      return <NotificationsStep {...stepProps} onFinish={saveAnswers} />;
  }
}
