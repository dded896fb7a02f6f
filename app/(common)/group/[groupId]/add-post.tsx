import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { PhotoField } from '@/components/media/PhotoField';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useGroup } from '@/hooks/community/useCommunityLists';
import { usePostForm } from '@/hooks/community/usePostForm';
import { t } from '@/i18n';

/** Closes without a discard confirmation, because the draft is stored. */
export default function AddPostScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useGroup(groupId).data;
  const { form, publishPost, isPublishing } = usePostForm(groupId);
  return (
    <Screen
      header={<NavigationHeader title={t('community.post.write')} dismissal="close" />}
      footer={
        <SubmitButton
          control={form.control}
          label={t('community.post.publish')}
          isLoading={isPublishing}
          onPress={publishPost}
        />
      }
    >
      {group && (
        <Notice
          tone="body"
          icon={group.open ? UsersRound : Lock}
          message={t(`community.post.${group.open ? 'openAudience' : 'closedAudience'}`, {
            name: group.name,
          })}
        />
      )}
      <TextField
        control={form.control}
        name="text"
        label={t('community.post.textLabel')}
        placeholder={t('community.post.placeholder')}
        hint={t('community.post.draftKept')}
        multiline
        autoFocus
        style={styles.text}
      />
      <PhotoField control={form.control} name="imagePath" label={t('community.post.photoLabel')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160, maxHeight: 240 } });
