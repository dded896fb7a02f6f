import type { AxiosRequestConfig } from 'axios';

import type { Content, ContentType } from '@core/community/schemas';

import { t } from '@/i18n';
import { showToast } from '@/lib/toast';

import { useAccount } from '../useAccount';
import { useConfirm } from '../useConfirm';

/** An action after which the user no longer sees the content. */
export type Removal = 'delete' | 'hide' | 'block';

interface ContentActions {
  /** Resolves to false if the user cancels the confirmation. */
  removeContent: (removal: Removal) => Promise<boolean>;
  reportContent: (reason: string) => Promise<void>;
  dismissReports: () => Promise<void>;
}

export function useContentActions(type: ContentType, content: Content): ContentActions {
  const { community } = useAccount();
  const confirmAction = useConfirm();
  const url = `/${type}s/${content.id}`;
  const textValues = { noun: t(`community.nouns.${type}`), name: content.authorName };
  const requests: Record<Removal | 'dismiss', AxiosRequestConfig> = {
    delete: { method: 'delete', url },
    hide: { method: 'put', url: `${url}/review`, data: { decision: 'hide' } },
    dismiss: { method: 'put', url: `${url}/review`, data: { decision: 'dismiss' } },
    block: { method: 'put', url: `/blocks/${content.authorId}`, data: {} },
  };

  return {
    async removeContent(removal) {
      const isConfirmed = await confirmAction({
        title: t(`community.${removal}.title`, textValues),
        message: t(`community.${removal}.message`),
        confirmLabel: t(`community.${removal}.confirm`),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      await community.sendChange(requests[removal]);
      showToast(t(`community.${removal}.done`, textValues));
      return true;
    },
    async reportContent(reason) {
      await community.sendChange({ method: 'post', url: `${url}/reports`, data: { reason } });
      showToast(t('community.report.done'));
    },
    async dismissReports() {
      await community.sendChange(requests.dismiss);
      showToast(t('community.moderation.dismissed', textValues));
    },
  };
}
