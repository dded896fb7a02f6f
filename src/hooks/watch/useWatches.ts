import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ListResponse } from '@core/common/api';
import {
  type DeviceApproval,
  type DeviceName,
  type PairedWatch,
  WATCHES_RESOURCE,
} from '@core/watch/pairing';

import { t } from '@/i18n';
import { PERSISTED_QUERY } from '@/lib/api/queryClient';
import { showToast } from '@/lib/toast';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';

const queryKey = [WATCHES_RESOURCE];

export function usePairedWatches(): UseQueryResult<PairedWatch[]> {
  const { api } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey,
    queryFn: async () => (await api.get<ListResponse<PairedWatch>>('/watches')).data.items,
  });
}

/** The watch joins the list at its next poll, which the server signals. */
export function useApproveWatch(): (approval: DeviceApproval) => Promise<void> {
  const { api } = useAccount();
  return async (approval) => {
    const { data } = await api.post<DeviceName>('/auth/device/approve', approval);
    showToast(t('watch.pair.approved', data));
  };
}

export function useRemoveWatch({
  id,
  name,
}: PairedWatch): [removeWatch: () => Promise<void>, isRemoving: boolean] {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const confirmAction = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('watch.remove.title', { name }),
      message: t('watch.remove.message'),
      confirmLabel: t('watch.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.delete(`/watches/${id}`);
    showToast(t('watch.remove.done', { name }));
    await queryClient.invalidateQueries({ queryKey });
  });
}
