import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFirstName } from '@core/accounts/profile';

import { t } from '@/i18n';
import type { LocalThread } from '@/lib/chat/ThreadStore';
import { createStyles, SPACING } from '@/theme';

import { Divider } from '../Card';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { MessageComposer } from './MessageComposer';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';

/**
 * Must be the root of its route: `KeyboardAvoidingView` takes its own frame as window coordinates,
 * and pads by the part of it that the keyboard covers, which excludes a tab bar.
 */
export function ThreadScreen({ thread }: { thread: LocalThread }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Outside the tabs, `Screen` already pads by the bottom inset, which the keyboard covers.
      keyboardVerticalOffset={isInTabs ? 0 : -insets.bottom}
      style={styles.container}
    >
      <Screen header={<ThreadHeader thread={thread} />} isScrollable={false}>
        <Divider />
        <ThreadMessages key={thread.id} thread={thread} />
        <Divider />
        <View style={styles.footer}>
          {thread.isReadOnly ? (
            <Notice
              icon={Lock}
              tone="body"
              message={t('chat.readOnly', { name: getFirstName(thread.coachName) })}
            />
          ) : (
            <MessageComposer thread={thread} />
          )}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((palette) => ({
  container: { flex: 1, backgroundColor: palette.background },
  footer: { paddingHorizontal: SPACING.xl, paddingVertical: 10 },
}));
