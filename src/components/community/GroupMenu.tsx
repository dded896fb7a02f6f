import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';

import { isInvited } from '@core/community/membership';
import type { Group } from '@core/community/schemas';

import { useLeaveGroup } from '@/hooks/community/useLeaveGroup';
import { t } from '@/i18n';

import { ActionSheet } from '../ActionSheet';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { InvitedTag } from './InvitedTag';
import { RulesSheet } from './RulesSheet';

/** The menu of a group that the user has joined or is invited to. */
export function GroupMenu({ group }: { group: Group }): ReactNode {
  const leaveGroup = useLeaveGroup(group);
  const [overlay, setOverlay] = useState<'menu' | 'rules' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  if (!group.isJoined && !isInvited(group)) return null;
  return (
    <>
      <Touchable aria-label={t('community.group.options')} onPress={() => setOverlay('menu')}>
        <Row gap="sm">
          {group.isJoined ? (
            <Tag icon={Check} label={t('community.group.joined')} />
          ) : (
            <InvitedTag />
          )}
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
