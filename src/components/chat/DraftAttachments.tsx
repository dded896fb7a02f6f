import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WorkoutSummary } from '@core/chat/schemas';

import { t } from '@/i18n';
import type { MessageDraft } from '@/lib/chat/DraftStore';
import { RADII } from '@/theme';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { MediaImage } from '../media/MediaImage';
import { Text } from '../Text';
import { WorkoutAttachment } from './WorkoutAttachment';

interface DraftAttachmentsProps {
  draft: MessageDraft;
  workout: WorkoutSummary | null;
  onRemoveWorkout: () => void;
  onRemoveImage: () => void;
}

export function DraftAttachments({
  draft: { imagePath, workoutLogId },
  workout,
  onRemoveWorkout,
  onRemoveImage,
}: DraftAttachmentsProps): ReactNode {
  return (
    <>
      {workoutLogId ? (
        <Row gap="sm">
          <Column fill>
            <WorkoutAttachment workout={workout} />
          </Column>
          <IconButton
            variant="plain"
            icon={X}
            label={t('chat.composer.removeWorkout')}
            onPress={onRemoveWorkout}
          />
        </Row>
      ) : null}
      {imagePath ? (
        <Row>
          <MediaImage path={imagePath} label={t('chat.photo')} style={styles.image} />
          <Column fill>
            <Text variant="caption" color="secondary">
              {t('chat.composer.photoHint')}
            </Text>
          </Column>
          <IconButton
            variant="plain"
            icon={X}
            label={t('chat.composer.removePhoto')}
            onPress={onRemoveImage}
          />
        </Row>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ image: { width: 60, height: 60, borderRadius: RADII.card } });
