import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';

import { MAX_COMMENT_LENGTH } from '@core/community/schemas';

import { useContentDraft } from '@/hooks/community/useContentDraft';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { playTapHaptic } from '@/lib/haptics';

import { ComposerInput } from '../chat/ComposerInput';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface CommentComposerProps {
  postId: string;
  onSent: () => Promise<void>;
}

export function CommentComposer({ postId, onSent }: CommentComposerProps): ReactNode {
  const { community } = useAccount();
  const [draft, setDraft] = useContentDraft(postId);
  const [sendComment, isSending] = useAction(async () => {
    await community.publishDraft('comment', postId);
    playTapHaptic();
    await onSent();
  });
  const textLength = draft?.text.trim().length ?? 0;
  const isTooLong = textLength > MAX_COMMENT_LENGTH;

  return (
    <Column gap="sm">
      {isTooLong && (
        <Text role="alert" variant="caption" color="error">
          {t('common.validation.tooLong', { max: MAX_COMMENT_LENGTH })}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <ComposerInput
          aria-label={t('community.comments.label')}
          value={draft?.text ?? ''}
          placeholder={t('community.comments.placeholder')}
          onChangeText={(text) => setDraft({ text })}
        />
        <IconButton
          variant="filled"
          icon={ArrowUp}
          label={t('community.comments.send')}
          aria-busy={isSending}
          disabled={textLength === 0 || isTooLong || isSending}
          onPress={sendComment}
        />
      </Row>
    </Column>
  );
}
