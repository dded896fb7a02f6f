import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import type { MessageState } from '@core/chat/schemas';

import { t } from '@/i18n';
import type { TextColor } from '@/theme';

import { Icon, type LucideIcon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

const MARKS: Record<MessageState, { icon: LucideIcon; color: TextColor }> = {
  queued: { icon: Clock, color: 'tertiary' },
  sent: { icon: Check, color: 'tertiary' },
  delivered: { icon: CheckCheck, color: 'tertiary' },
  read: { icon: CheckCheck, color: 'nutrition' },
  failed: { icon: CircleAlert, color: 'error' },
};

export function DeliveryMark({ state }: { state: MessageState }): ReactNode {
  const { icon, color } = MARKS[state];
  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} color={color} />
      <Text variant="tag" color={color}>
        {t(`chat.states.${state}`)}
      </Text>
    </Row>
  );
}
