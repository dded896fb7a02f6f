import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Feather from 'lucide-react-native/icons/feather';
import { type ReactNode, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';

import { Button } from '../Button';
import { Text } from '../Text';

/** The message does not mention the cycle, because the log may be private. */
export function LighterDayRequest(): ReactNode {
  const { chat } = useAccount();
  const [isRequested, setIsRequested] = useState(false);
  const message = t('wellbeing.cycle.lighterDayMessage');
  const [sendRequest] = useAction(async () => {
    await chat.sendToCoach(message);
    setIsRequested(true);
  });
  return (
    <>
      {isRequested ? (
        <Button
          variant="secondary"
          icon={Check}
          label={t('wellbeing.cycle.lighterDayRequested')}
          onPress={() => router.dismissTo('/chat')}
        />
      ) : (
        <Button
          variant="secondary"
          icon={Feather}
          label={t('wellbeing.cycle.requestLighterDay')}
          onPress={sendRequest}
        />
      )}
      <Text variant="caption" color="tertiary" align="center">
        {t('wellbeing.cycle.lighterDayHint', { message })}
      </Text>
    </>
  );
}
