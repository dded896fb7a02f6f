import { openExternalUrl } from '@/lib/openExternalUrl';

import { useAction } from '../useAction';
import { useServices } from '../useRuntime';

/** Returns a function that opens one of the server's pages in the browser. Needs no session. */
export function useOpenServerPage(path: '/console' | '/privacy-policy'): () => Promise<void> {
  const { apiUrl } = useServices();
  const [openPage] = useAction(() => openExternalUrl(apiUrl + path));
  return openPage;
}
