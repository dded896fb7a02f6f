import type { ReactNode } from 'react';

import type { RosterEntry } from '@core/community/roster';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { t } from '@/i18n';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

/** In a recycled row, key it by `entry.id`, so that a pending request blocks no other entry. */
export function RosterRow({ groupId, entry }: { groupId: string; entry: RosterEntry }): ReactNode {
  const { community } = useAccount();
  const confirmAction = useConfirm();
  const { name, isClient, isInGroup } = entry;
  const url = `/groups/${groupId}/members/${entry.id}`;
  const [addMember, isAdding] = useAction(() =>
    community.sendChange({ method: 'put', url, data: {} }),
  );
  const [removeMember, isRemoving] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('community.members.removeTitle', { name }),
      message: t('community.members.removeMessage'),
      confirmLabel: t('community.members.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await community.sendChange({ method: 'delete', url });
  });

  return (
    <ListRow
      title={name}
      subtitle={isClient ? undefined : t('community.members.notClient')}
      leading={<Avatar name={name} />}
      accessory={
        <Button
          isCompact
          variant={isInGroup ? 'secondary' : 'primary'}
          label={t(isInGroup ? 'community.members.remove' : 'common.add')}
          aria-label={t(`community.members.${isInGroup ? 'removeMember' : 'addMember'}`, { name })}
          isLoading={isAdding || isRemoving}
          onPress={isInGroup ? removeMember : addMember}
        />
      }
    />
  );
}
