import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useState } from 'react';

import { getFirstName } from '@core/accounts/profile';
import { MAX_MESSAGE_LENGTH, type Thread } from '@core/chat/schemas';
import { getPeerName } from '@core/chat/threads';

import { useMessageDraft, useWorkoutParameter } from '@/hooks/chat/useMessageDraft';
import { useWorkoutSummary } from '@/hooks/chat/useWorkoutSummary';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { playTapHaptic } from '@/lib/haptics';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ImageSourceSheet } from '../media/ImageSourceSheet';
import { Text } from '../Text';
import { ComposerInput } from './ComposerInput';
import { DraftAttachments } from './DraftAttachments';

export function MessageComposer({ thread }: { thread: Thread }): ReactNode {
  const { chat, media, userId } = useAccount();
  const draft = useMessageDraft(thread.id);
  const workout = useWorkoutSummary(thread, draft.workoutLogId);
  const [isPickingImage, setIsPickingImage] = useState(false);
  useWorkoutParameter(thread.id);

  const [sendDraft] = useAction(async () => {
    await chat.sendDraft(thread.id, workout);
    playTapHaptic();
  });
  const [replaceImage] = useAction(async (imagePath: string | null) => {
    chat.drafts.updateDraft(thread.id, { imagePath });
    if (draft.imagePath) await media.discardImage(draft.imagePath);
  });

  const textLength = draft.text.trim().length;
  const excessLength = textLength - MAX_MESSAGE_LENGTH;
  const isEmpty = textLength === 0 && !draft.imagePath && !draft.workoutLogId;
  const peerName = getFirstName(getPeerName(thread, userId));

  return (
    <Column gap="sm">
      <DraftAttachments
        draft={draft}
        workout={workout}
        onRemoveWorkout={() => chat.drafts.updateDraft(thread.id, { workoutLogId: null })}
        onRemoveImage={() => replaceImage(null)}
      />
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="error">
          {t('chat.composer.tooLong', { count: excessLength })}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={ImagePlus}
          label={t('chat.composer.addPhoto')}
          onPress={() => setIsPickingImage(true)}
        />
        <ComposerInput
          value={draft.text}
          placeholder={t('chat.composer.placeholder', { name: peerName })}
          onChangeText={(text) => chat.drafts.updateDraft(thread.id, { text })}
        />
        <IconButton
          variant="filled"
          icon={ArrowUp}
          label={t('chat.composer.send')}
          disabled={isEmpty || excessLength > 0}
          onPress={sendDraft}
        />
      </Row>
      <ImageSourceSheet
        isVisible={isPickingImage}
        onClose={() => setIsPickingImage(false)}
        onPicked={replaceImage}
      />
    </Column>
  );
}
