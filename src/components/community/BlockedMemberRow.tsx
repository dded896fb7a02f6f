import type { ReactNode } from 'react';

import type { PublicProfile } from '@core/community/schemas';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { showToast } from '@/lib/toast';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

export function BlockedMemberRow({ member }: { member: PublicProfile }): ReactNode {
  const { community } = useAccount();
  const name = member.displayName;
  const [unblockMember, isUnblocking] = useAction(async () => {
    await community.sendChange({ method: 'delete', url: `/blocks/${member.id}` });
    showToast(t('community.blocked.done', { name }));
  });
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} />}
      accessory={
        <Button
          isCompact
          variant="secondary"
          label={t('community.blocked.unblock')}
          aria-label={t('community.blocked.unblockMember', { name })}
          isLoading={isUnblocking}
          onPress={unblockMember}
        />
      }
    />
  );
}
