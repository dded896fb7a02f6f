import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { t, translateErrorCode } from '@/i18n';
import type { UnsentMessage } from '@/lib/chat/MessageQueue';

import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface FailedMessageActionsProps {
  message: UnsentMessage;
  peerName: string;
  /** The thread that a retry goes to, or null on a read-only screen. */
  retryThreadId: string | null;
}

export function FailedMessageActions({
  message,
  peerName,
  retryThreadId,
}: FailedMessageActionsProps): ReactNode {
  const { chat } = useAccount();
  const confirmAction = useConfirm();
  const [retryMessage] = useAction((threadId: string) => chat.retryMessage(message, threadId));
  const [deleteMessage] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('chat.failure.deleteTitle'),
      message: t('chat.failure.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await chat.queue.removeMessages((other) => other === message);
  });
  const retryLabel =
    retryThreadId === message.threadId
      ? t('common.retry')
      : t('chat.failure.sendTo', { name: peerName });

  return (
    <Column gap="xs" align="flex-end">
      <Text role="alert" variant="caption" color="secondary" align="right">
        {translateErrorCode(message.errorCode ?? 'unexpected')}
      </Text>
      <Row gap="sm" justify="flex-end" wrap>
        <Button isCompact variant="plain" label={t('common.delete')} onPress={deleteMessage} />
        {retryThreadId ? (
          <Button
            isCompact
            variant="secondary"
            label={retryLabel}
            onPress={() => retryMessage(retryThreadId)}
          />
        ) : null}
      </Row>
    </Column>
  );
}
