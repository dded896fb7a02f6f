import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { useContentDraft } from '@/hooks/community/useContentDraft';
import { t } from '@/i18n';

import { Button } from '../Button';

export function WritePostButton({ groupId }: { groupId: string }): ReactNode {
  const [draft] = useContentDraft(groupId);
  return (
    <Button
      icon={PencilLine}
      label={t(draft ? 'community.post.continueDraft' : 'community.post.write')}
      onPress={() => router.push(`/group/${groupId}/add-post`)}
    />
  );
}
