import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Post } from '@core/community/schemas';

import { useCloseOwnScreen } from '@/hooks/useCloseOwnScreen';
import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AuthorRow } from './AuthorRow';
import { ContentMenu } from './ContentMenu';
import { PostImage } from './PostImage';

const FEED_LINE_COUNT = 10;

interface PostCardProps {
  post: Post;
  isModerator: boolean;
  /** True on the post's own screen, which shows the comments and closes when it is removed. */
  isDetail?: boolean;
}

export const PostCard = memo(function PostCard({
  post,
  isModerator,
  isDetail,
}: PostCardProps): ReactNode {
  const closeScreen = useCloseOwnScreen();
  const openPost = (): void => router.push(`/post/${post.id}`);
  return (
    <Card role="article" style={styles.card}>
      <AuthorRow content={post}>
        <ContentMenu
          key={post.id}
          type="post"
          content={post}
          isModerator={isModerator}
          onRemoved={isDetail ? closeScreen : undefined}
        />
      </AuthorRow>
      <Text
        suppressHighlighting
        selectable={isDetail}
        numberOfLines={isDetail ? undefined : FEED_LINE_COUNT}
        onPress={isDetail ? undefined : openPost}
      >
        {post.text}
      </Text>
      {post.imagePath ? <PostImage path={post.imagePath} authorName={post.authorName} /> : null}
      {!isDetail && (
        <Touchable onPress={openPost} style={styles.commentLink}>
          <Row gap="sm">
            <Icon icon={MessageSquare} size={16} color="secondary" />
            <Text variant="captionMedium" color="secondary">
              {t('community.comments.count', { count: post.commentCount })}
            </Text>
          </Row>
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  // The touch target overlaps the gap above and the card's padding below.
  commentLink: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
