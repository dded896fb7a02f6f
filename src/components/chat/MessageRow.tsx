import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '@core/common/dates';

import { useToday } from '@/hooks/useClock';
import type { MessageLayout } from '@/lib/chat/messageLayout';
import { formatRelativeDate, formatTimestamp } from '@/lib/formatDate';
import { SPACING } from '@/theme';

import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { DeliveryMark } from './DeliveryMark';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble, type MessageBubbleProps } from './MessageBubble';

interface MessageRowProps extends MessageBubbleProps, MessageLayout {
  retryThreadId: string | null;
}

function DaySeparator({ date }: { date: IsoDate }): ReactNode {
  return (
    <Text role="heading" variant="label" color="tertiary" align="center" style={styles.separator}>
      {formatRelativeDate(date, useToday())}
    </Text>
  );
}

export const MessageRow = memo(function MessageRow({
  state,
  separatorDate,
  isGroupEnd,
  retryThreadId,
  ...bubbleProps
}: MessageRowProps): ReactNode {
  const { message, isOwn, peerName } = bubbleProps;
  return (
    <Column gap="xs" style={[styles.row, isGroupEnd && styles.groupEnd]}>
      {separatorDate ? <DaySeparator date={separatorDate} /> : null}
      <MessageBubble {...bubbleProps} />
      {isGroupEnd && (
        <Row gap="sm" justify={isOwn ? 'flex-end' : 'flex-start'}>
          {'sequence' in message && (
            <Text variant="tag" color="tertiary">
              {formatTimestamp(message.sentAt)}
            </Text>
          )}
          {state !== null && <DeliveryMark state={state} />}
        </Row>
      )}
      {message.state === 'failed' && (
        <FailedMessageActions message={message} peerName={peerName} retryThreadId={retryThreadId} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.xs },
  groupEnd: { paddingBottom: SPACING.md },
  separator: { paddingVertical: SPACING.md },
});
