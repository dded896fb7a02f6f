import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useEffect, useRef } from 'react';

import type { Group, Post } from '@core/community/schemas';

import { useContentList } from '@/hooks/community/useContent';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { GroupCard } from './GroupCard';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';

export function GroupFeed({ group }: { group: Group }): ReactNode {
  const { userId } = useAccount();
  const query = useContentList<Post>('post', group.id);
  const listRef = useRef<FlashListRef<Post>>(null);
  const newestPost = query.data?.[0];
  const ownNewestPostId = newestPost?.authorId === userId ? newestPost.id : null;

  useEffect(() => {
    if (ownNewestPostId) listRef.current?.scrollToTop();
  }, [ownNewestPostId]);

  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={({ item }) => <PostCard post={item} isModerator={group.isModerator} />}
      getItemType={({ imagePath }) => (imagePath ? 'image' : 'text')}
      ListHeaderComponent={
        <Column>
          <GroupCard group={group} />
          {group.isModerator && !group.open && (
            <Button
              variant="secondary"
              icon={UsersRound}
              label={t('community.members.manage')}
              onPress={() => router.push(`/group-members/${group.id}`)}
            />
          )}
        </Column>
      }
      emptyState={
        <EmptyState
          icon={MessagesSquare}
          tone="nutrition"
          title={t('community.group.emptyTitle')}
          message={t('community.group.emptyMessage')}
        />
      }
    />
  );
}
