import type { AxiosRequestConfig } from 'axios';

import { COMMUNITY_RESOURCE, type ContentType } from '@core/community/schemas';

import { PersistedValue } from '@/storage/PersistedValue';

import type { AccountContext, AccountModule } from '../accounts/AccountContext';
import type { MediaModule } from '../media/mediaModule';
import { getContentListUrl } from './communityQueries';
import { evictInaccessibleData, refreshOfflineCopy, subscribeToRemovedImages } from './offlineCopy';

export interface ContentDraft {
  text: string;
  /** A local path. */
  imagePath?: string | null;
  /** Changes with each edit, so that the server deduplicates only a retry of the same content. */
  clientId: string;
}

/** Keeps the drafts of posts and comments, and the offline copy of the feeds. */
export class CommunityModule implements AccountModule {
  /** Keyed by `parentId`: the group of a post, or the post of a comment. */
  readonly drafts: PersistedValue<Record<string, ContentDraft | undefined>>;
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(
    private readonly context: AccountContext,
    private readonly media: MediaModule,
  ) {
    this.drafts = new PersistedValue(context.storage, 'community:drafts', {});
    media.retainImages(() =>
      Object.values(this.drafts.get()).map((draft) => draft?.imagePath ?? null),
    );
  }

  async load(): Promise<void> {
    const { queryClient, reportError, socket } = this.context;
    await this.drafts.load();
    this.unsubscribeFunctions = [
      evictInaccessibleData(queryClient),
      subscribeToRemovedImages(
        queryClient,
        (path) => void this.media.evictImage(path).catch(reportError),
      ),
    ];
    socket.on('resource:changed', ({ resource }) => {
      if (resource === COMMUNITY_RESOURCE) void this.refresh();
    });
  }

  refresh(): Promise<void> {
    return refreshOfflineCopy(this.context);
  }

  stop(): void {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /** Removes an empty draft. The draft stays in memory if it cannot be stored. */
  setDraft(parentId: string, draft: ContentDraft | undefined): void {
    const hasContent = Boolean(draft?.text || draft?.imagePath);
    this.drafts
      .set({ ...this.drafts.get(), [parentId]: hasContent ? draft : undefined })
      .catch(this.context.reportError);
  }

  /** Keeps the draft after a failure, and if it was edited while the request was in flight. */
  async publishDraft(type: ContentType, parentId: string): Promise<void> {
    const draft = this.drafts.get()[parentId];
    if (!draft) return;
    const imagePath = draft.imagePath && (await this.media.uploadImage(draft.imagePath, 'post'));
    await this.context.api.post(getContentListUrl(type, parentId), { ...draft, imagePath });
    if (this.drafts.get()[parentId] === draft) this.setDraft(parentId, undefined);
    await this.refetchQueries();
  }

  /** Resolves to the response body once the open screens show the change. */
  async sendChange<Body = void>(request: AxiosRequestConfig): Promise<Body> {
    const { data } = await this.context.api.request<Body>(request);
    await this.refetchQueries();
    return data;
  }

  /** Resolves once the open screens are up to date. The offline copy follows in the background. */
  async refetchQueries(): Promise<void> {
    void this.refresh();
    await this.context.queryClient.invalidateQueries({ queryKey: [COMMUNITY_RESOURCE] });
  }
}
