import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import type { ListedMessage } from '@/lib/chat/messageLayout';
import { createStyles, RADII, SPACING } from '@/theme';

import { MediaImage } from '../media/MediaImage';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { WorkoutAttachment } from './WorkoutAttachment';

export interface MessageBubbleProps {
  message: ListedMessage;
  isOwn: boolean;
  /** The first name of the other participant. */
  peerName: string;
  memberId: string;
  onOpenImage: (path: string) => void;
}

function WorkoutLink({
  message,
  memberId,
}: Pick<MessageBubbleProps, 'message' | 'memberId'>): ReactNode {
  const { userId } = useAccount();
  const { workout, workoutLogId: logId } = message;
  if (!logId) return null;
  if (!workout) {
    const caption = 'sequence' in message ? t('chat.workout.removed') : undefined;
    return <WorkoutAttachment workout={null} fallbackCaption={caption} />;
  }
  const href =
    userId === memberId
      ? { pathname: '/workout-log/[logId]', params: { logId } }
      : { pathname: '/clients/[memberId]/workout-log/[logId]', params: { memberId, logId } };
  return (
    <Touchable onPress={() => router.push(href)}>
      <WorkoutAttachment workout={workout} />
    </Touchable>
  );
}

export function MessageBubble({
  message,
  isOwn,
  peerName,
  memberId,
  onOpenImage,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const { text, imagePath } = message;
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.peer,
        imagePath !== null && styles.withImage,
      ]}
    >
      <WorkoutLink message={message} memberId={memberId} />
      {imagePath ? (
        <Touchable aria-label={t('chat.openPhoto')} onPress={() => onOpenImage(imagePath)}>
          <MediaImage path={imagePath} label={t('chat.photo')} style={styles.image} />
        </Touchable>
      ) : null}
      {text ? (
        <Text
          selectable
          aria-label={t('chat.attributedText', { name: isOwn ? t('chat.you') : peerName, text })}
          color={isOwn ? 'inverse' : 'primary'}
          style={styles.text}
        >
          {text}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.card + SPACING.xs,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    borderColor: palette.text.primary,
    backgroundColor: palette.text.primary,
  },
  peer: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  withImage: { width: 240 },
  image: { aspectRatio: 1, borderRadius: RADII.card },
  text: { paddingHorizontal: 10, paddingVertical: 6 },
}));
