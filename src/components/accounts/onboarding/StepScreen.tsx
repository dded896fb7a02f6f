import { type ReactNode, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { BackHandler } from 'react-native';

import { type SchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

import { Button } from '../../Button';
import { Introduction } from '../../Introduction';
import { NavigationHeader } from '../../NavigationHeader';
import { SegmentedProgressBar } from '../../ProgressBar';
import { Screen } from '../../Screen';
import { SetupHeader } from '../SetupHeader';

const STEP_COUNT = 4;

export interface StepProps {
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
}

interface StepScreenProps extends StepProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function StepScreen({
  stepIndex,
  onStepChange,
  title,
  message,
  footer,
  children,
}: StepScreenProps & { footer: ReactNode }): ReactNode {
  const stepLabel = t('accounts.onboarding.step', { number: stepIndex + 1, count: STEP_COUNT });
  const fractions = Array.from({ length: STEP_COUNT }, (_, index) => (index <= stepIndex ? 1 : 0));

  useEffect(() => {
    if (process.env.EXPO_OS !== 'android' || stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onStepChange(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex, onStepChange]);

  return (
    <Screen
      header={
        <>
          {stepIndex === 0 ? (
            <SetupHeader />
          ) : (
            <NavigationHeader title={stepLabel} onDismiss={() => onStepChange(stepIndex - 1)} />
          )}
          <SegmentedProgressBar fractions={fractions} label={stepLabel} />
        </>
      }
      footer={footer}
    >
      <Introduction title={title} message={message} />
      {children}
    </Screen>
  );
}

/** A step that continues once its form is valid. */
export function FormStep<Input extends FieldValues, Output>({
  form,
  ...screenProps
}: StepScreenProps & { form: SchemaForm<Input, Output> }): ReactNode {
  const [submitForm] = useSubmit(form, () => screenProps.onStepChange(screenProps.stepIndex + 1));
  return (
    <StepScreen
      {...screenProps}
      footer={<Button label={t('common.continue')} onPress={submitForm} />}
    />
  );
}
