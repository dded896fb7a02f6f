import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumValues } from '@core/common/numbers';

import { useFormerThreadLinks } from '@/hooks/chat/useFormerThreadLinks';
import { t } from '@/i18n';

import { ActionSheet } from '../ActionSheet';
import { IconButton } from '../IconButton';
import { CountBadge } from '../Tag';

/** The member's menu. Its badge accounts for the tab's unread messages from former coaches. */
export function ThreadMenu(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const links = useFormerThreadLinks();
  return (
    <View>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        onPress={() => setIsVisible(true)}
      />
      <View aria-hidden style={styles.count}>
        <CountBadge count={sumValues(links.map(({ unreadCount }) => unreadCount))} />
      </View>
      <ActionSheet
        title={t('common.tabs.chat')}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={[
          ...links.map(({ label, openThread }) => ({ label, icon: Archive, onPress: openThread })),
          { label: t('common.settings'), icon: Settings, onPress: () => router.push('/settings') },
          {
            label: t('chat.menu.reportCoach'),
            icon: Flag,
            onPress: () => router.push('/report-coach'),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -2, right: -2, pointerEvents: 'none' },
});
