import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ComposerScreen } from '@/components/chat/ComposerScreen';
import { CommunityHeader } from '@/components/community/CommunityHeader';
import { PostDiscussion } from '@/components/community/PostDiscussion';
import { UnavailableState } from '@/components/community/UnavailableState';
import { ListQueryView } from '@/components/ListQueryView';
import { Screen } from '@/components/Screen';
import { usePost } from '@/hooks/community/useContent';
import { t } from '@/i18n';
import { getErrorBody } from '@/lib/errors';

export default function PostScreen(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePost(postId);
  const header = <CommunityHeader title={t('community.post.title')} />;
  if (query.error && getErrorBody(query.error).code === 'not_found') {
    return (
      <Screen header={header}>
        <UnavailableState subject="post" />
      </Screen>
    );
  }
  return (
    <ComposerScreen header={header}>
      <ListQueryView query={query}>{(post) => <PostDiscussion post={post} />}</ListQueryView>
    </ComposerScreen>
  );
}
