import { getToday } from '@/lib/clock';
import { AppError } from '@/lib/errors';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';

export function useDataExport(): [exportData: () => Promise<void>, isExporting: boolean] {
  const { services, sync, tokens } = useAccount();
  return useAction(async () => {
    // The download bypasses the API client, which would otherwise renew an expired token.
    await tokens.refreshTokens();
    await sync.synchronize();
    const download = {
      url: `${services.apiUrl}/account/export`,
      headers: { Authorization: tokens.getAuthorizationHeader() },
      fileName: `sorrel-${getToday()}.zip`,
    };
    await services.archiveSharing.shareArchive(download).catch((error: Error) => {
      throw new AppError({ code: 'export_failed', message: error.message });
    });
  });
}
