import { createResumePatch } from '@core/wellbeing/pauses';
import type { Pause } from '@core/wellbeing/schemas';

import { t } from '@/i18n';
import { getToday } from '@/lib/clock';
import { showToast } from '@/lib/toast';

import { useAction } from '../useAction';
import { useRecordActions } from '../useRecordActions';
import { useShowError } from '../useShowError';

/** Returns a function that ends a current pause or cancels an upcoming one, and offers Undo. */
export function useEndPause(): (pause: Pause) => Promise<void> {
  const { saveRecord } = useRecordActions();
  const showError = useShowError();
  const [endPause] = useAction(async (pause: Pause) => {
    const today = getToday();
    await saveRecord('pauses', createResumePatch(pause, today, Date.now()));
    showToast(t(pause.startDate > today ? 'wellbeing.pause.cancelled' : 'wellbeing.pause.ended'), {
      label: t('common.undo'),
      onPress: () => void saveRecord('pauses', pause).catch(showError),
    });
  });
  return endPause;
}
