import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Comment } from '@core/community/schemas';

import { SPACING } from '@/theme';

import { Column } from '../Layout';
import { Text } from '../Text';
import { AuthorRow } from './AuthorRow';
import { ContentMenu } from './ContentMenu';

interface CommentRowProps {
  comment: Comment;
  isModerator: boolean;
}

export const CommentRow = memo(function CommentRow({
  comment,
  isModerator,
}: CommentRowProps): ReactNode {
  return (
    <Column gap="xs" style={styles.row}>
      <AuthorRow content={comment}>
        <ContentMenu key={comment.id} type="comment" content={comment} isModerator={isModerator} />
      </AuthorRow>
      <Text selectable>{comment.text}</Text>
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
