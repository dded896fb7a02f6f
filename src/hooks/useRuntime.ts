import { createContext, useContext } from 'react';

import type { Runtime } from '@/lib/createRuntime';
import type { Services } from '@/services/Services';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
