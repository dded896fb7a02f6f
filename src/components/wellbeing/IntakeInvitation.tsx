import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { INTAKE_ID } from '@core/wellbeing/schemas';

import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { Button } from '../Button';

export function IntakeInvitation(): ReactNode {
  const hasIntake = useRecord('intakes', INTAKE_ID) !== undefined;
  return (
    <Button
      variant={hasIntake ? 'secondary' : 'primary'}
      label={t(hasIntake ? 'wellbeing.intake.edit' : 'wellbeing.intake.invitation')}
      onPress={() => router.push('/edit-intake')}
    />
  );
}
