import { useCallback } from 'react';

import { describeError, getErrorBody } from '@/lib/errors';
import { showToast } from '@/lib/toast';

import { useServices } from './useRuntime';

/** Returns a function that shows an error in the user's words, and reports it if it is a defect. */
export function useShowError(): (error: unknown) => void {
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      if (getErrorBody(error).code === 'unexpected') crashReporter.reportError(error);
      showToast(describeError(error));
    },
    [crashReporter],
  );
}
