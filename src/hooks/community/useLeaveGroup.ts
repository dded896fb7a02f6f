import { isInvited } from '@core/community/membership';
import type { Group } from '@core/community/schemas';

import { t } from '@/i18n';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useCloseOwnScreen } from '../useCloseOwnScreen';
import { useConfirm } from '../useConfirm';

function describeConsequence(group: Group): string {
  if (isInvited(group)) return t('community.group.leaveInvitedMessage');
  const canRejoin = group.open || group.isModerator;
  return t(canRejoin ? 'community.group.leaveOpenMessage' : 'community.group.leaveClosedMessage');
}

/** Returns a function that confirms, ends the membership or invitation, and closes the screen. */
export function useLeaveGroup(group: Group): () => Promise<void> {
  const { community } = useAccount();
  const closeScreen = useCloseOwnScreen();
  const confirmAction = useConfirm();
  const [leaveGroup] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('community.group.leaveTitle', { name: group.name }),
      message: describeConsequence(group),
      confirmLabel: t('community.group.leaveConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await community.sendChange({ method: 'delete', url: `/groups/${group.id}/membership` });
    closeScreen();
  });
  return leaveGroup;
}
