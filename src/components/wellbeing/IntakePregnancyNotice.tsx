import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { INTAKE_ID } from '@core/wellbeing/schemas';

import { useAction } from '@/hooks/useAction';
import { useRecordActions } from '@/hooks/useRecordActions';
import { t } from '@/i18n';
import { showToast } from '@/lib/toast';

import { Notice } from '../Notice';

/** A pregnancy can end in a loss, so removal takes one tap, asks nothing and is worded neutrally. */
export function IntakePregnancyNotice({
  isSaved,
  onRemoved,
}: {
  isSaved: boolean;
  onRemoved: () => void;
}): ReactNode {
  const { saveRecord } = useRecordActions();
  const [removeLifeStage] = useAction(async () => {
    await saveRecord('intakes', { id: INTAKE_ID, lifeStage: null });
    onRemoved();
    showToast(t('wellbeing.intake.lifeStageRemoved'));
  });
  const removeAction = { label: t('wellbeing.intake.removeLifeStage'), onPress: removeLifeStage };
  return (
    <Notice
      tone="body"
      icon={Stethoscope}
      message={t('progress.goals.pregnancyForMember')}
      action={isSaved ? removeAction : undefined}
    />
  );
}
