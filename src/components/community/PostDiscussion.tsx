import type { FlashListRef } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactNode, useRef } from 'react';

import type { Comment, Post } from '@core/community/schemas';

import { useGroup } from '@/hooks/community/useCommunityLists';
import { useContentList } from '@/hooks/community/useContent';
import { t } from '@/i18n';
import { fetchRemainingPages } from '@/lib/community/communityQueries';
import { DURATIONS_MS } from '@/theme';

import { ListCardItem } from '../Card';
import { ComposerFooter } from '../chat/ComposerScreen';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { Section } from '../Section';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { JoinButton } from './JoinButton';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';

/** A post, its comments and the composer. */
export function PostDiscussion({ post }: { post: Post }): ReactNode {
  const group = useGroup(post.groupId).data;
  const query = useContentList<Comment>('comment', post.id);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const isModerator = group?.isModerator ?? false;
  const lastComment = query.data?.at(-1);

  async function showNewComment(): Promise<void> {
    await fetchRemainingPages(query);
    // The list measures the new row after the query has resolved.
    setTimeout(() => listRef.current?.scrollToEnd({ animated: true }), DURATIONS_MS.fast);
  }

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={item === lastComment}>
            <CommentRow comment={item} isModerator={isModerator} />
          </ListCardItem>
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column>
            <PostCard isDetail post={post} isModerator={isModerator} />
            <Section title={t('community.comments.title')} detail={String(post.commentCount)} />
          </Column>
        }
        emptyState={
          <EmptyState
            icon={MessageSquare}
            tone="nutrition"
            title={t('community.comments.emptyTitle')}
            message={t('community.comments.emptyMessage')}
          />
        }
      />
      {group && (
        <ComposerFooter>
          {group.isJoined ? (
            <CommentComposer postId={post.id} onSent={showNewComment} />
          ) : (
            <JoinButton groupId={group.id} />
          )}
        </ComposerFooter>
      )}
    </>
  );
}
