import { useRef, useState } from 'react';

import { useShowError } from './useShowError';

/** Wraps the handler of a button: ignores a second tap while it runs, and shows its failure. */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): [runAction: (...parameters: Parameters) => Promise<void>, isRunning: boolean] {
  const showError = useShowError();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps in one frame both precede the state update.
  const isRunningRef = useRef(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
