import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListQueryView } from '@/components/coaching/ListQueryView';
import { CommunityHeader } from '@/components/community/CommunityHeader';
import { PostDiscussion } from '@/components/community/PostDiscussion';
import { UnavailableState } from '@/components/community/UnavailableState';
import { Screen } from '@/components/Screen';
import { usePost } from '@/hooks/community/useContent';
import { t } from '@/i18n';
import { getErrorBody } from '@/lib/errors';

export default function PostScreen(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const insets = useSafeAreaInsets();
  const query = usePost(postId);
  const header = <CommunityHeader title={t('community.post.title')} />;
  if (query.error && getErrorBody(query.error).code === 'not_found') {
    return (
      <Screen header={header}>
        <UnavailableState subject="post" />
      </Screen>
    );
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // `Screen` already pads by the bottom inset, which the keyboard covers.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen header={header} isScrollable={false}>
        <ListQueryView query={query}>{(post) => <PostDiscussion post={post} />}</ListQueryView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
