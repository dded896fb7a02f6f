import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';

import { IconAvatar } from '../../Avatar';
import { Button } from '../../Button';
import { ListCard } from '../../Card';
import { ListRow } from '../../ListRow';
import { type StepProps, StepScreen } from './StepScreen';

const NOTIFICATION_KINDS = [
  { name: 'workouts', icon: Dumbbell, tone: 'training' },
  { name: 'habits', icon: CircleCheck, tone: 'habit' },
  { name: 'messages', icon: MessageCircle, tone: 'nutrition' },
] as const;

export function NotificationsStep({
  onFinish,
  ...stepProps
}: StepProps & { onFinish: () => Promise<void> }): ReactNode {
  const { reminders } = useAccount();
  const [finishStep, isFinishing] = useAction(async (shouldRequestPermission: boolean) => {
    if (shouldRequestPermission) await reminders.requestPermission();
    await onFinish();
  });

  return (
    <StepScreen
      {...stepProps}
      title={t('accounts.onboarding.notifications.title')}
      message={t('accounts.onboarding.notifications.message')}
      footer={
        <>
          <Button
            icon={Bell}
            label={t('accounts.onboarding.notifications.allow')}
            isLoading={isFinishing}
            onPress={() => finishStep(true)}
          />
          <Button
            variant="plain"
            label={t('accounts.onboarding.notifications.skip')}
            onPress={() => finishStep(false)}
          />
        </>
      }
    >
      <ListCard>
        {NOTIFICATION_KINDS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconAvatar icon={icon} tone={tone} />}
            title={t(`accounts.onboarding.notifications.${name}.title`)}
            subtitle={t(`accounts.onboarding.notifications.${name}.message`)}
          />
        ))}
      </ListCard>
    </StepScreen>
  );
}
