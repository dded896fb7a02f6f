import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';

import type { Group } from '@core/community/schemas';

import { useCloseOwnScreen } from '@/hooks/community/useCloseOwnScreen';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { t } from '@/i18n';

import { ActionSheet } from '../ActionSheet';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { RulesSheet } from './RulesSheet';

/** The menu of a group that the user has joined. */
export function GroupMenu({ group }: { group: Group }): ReactNode {
  const { community } = useAccount();
  const closeScreen = useCloseOwnScreen();
  const confirmAction = useConfirm();
  const [overlay, setOverlay] = useState<'menu' | 'rules' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const [leaveGroup] = useAction(async () => {
    const canRejoin = group.open || group.isModerator;
    const isConfirmed = await confirmAction({
      title: t('community.group.leaveTitle', { name: group.name }),
      message: t(`community.group.${canRejoin ? 'leaveOpenMessage' : 'leaveClosedMessage'}`),
      confirmLabel: t('community.group.leaveConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await community.sendChange({ method: 'delete', url: `/groups/${group.id}/membership` });
    closeScreen();
  });

  return (
    <>
      <Touchable aria-label={t('community.group.options')} onPress={() => setOverlay('menu')}>
        <Row gap="sm">
          <Tag icon={Check} label={t('community.group.joined')} />
          <Icon icon={Ellipsis} />
        </Row>
      </Touchable>
      <ActionSheet
        title={group.name}
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
        actions={[
          {
            label: t('community.rules.title'),
            icon: ScrollText,
            onPress: () => setOverlay('rules'),
          },
          {
            label: t('community.group.leave'),
            icon: LogOut,
            isDestructive: true,
            onPress: leaveGroup,
          },
        ]}
      />
      <RulesSheet isVisible={overlay === 'rules'} onClose={closeOverlay} />
    </>
  );
}
