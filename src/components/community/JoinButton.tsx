import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { playSuccessHaptic } from '@/lib/haptics';

import { Button } from '../Button';
import { RulesSheet } from './RulesSheet';

/** Joins the group after the user accepts the community rules. */
export function JoinButton({ groupId }: { groupId: string }): ReactNode {
  const { community } = useAccount();
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  const [joinGroup, isJoining] = useAction(async () => {
    setAreRulesVisible(false);
    await community.sendChange({ method: 'put', url: `/groups/${groupId}/membership`, data: {} });
    playSuccessHaptic();
  });
  return (
    <>
      <Button
        icon={UserPlus}
        label={t('community.group.join')}
        isLoading={isJoining}
        onPress={() => setAreRulesVisible(true)}
      />
      <RulesSheet
        isVisible={areRulesVisible}
        onClose={() => setAreRulesVisible(false)}
        onAccept={joinGroup}
      />
    </>
  );
}
