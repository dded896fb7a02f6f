import { useEffect, useRef } from 'react';

import { type PostInput, postInputSchema } from '@core/community/schemas';

import { playSuccessHaptic } from '@/lib/haptics';

import { useAccount } from '../useAccount';
import { useCloseOwnScreen } from '../useCloseOwnScreen';
import { type SchemaForm, useSchemaForm, useSubmit } from '../useSchemaForm';
import { useContentDraft } from './useContentDraft';

interface PostForm {
  form: SchemaForm<PostInput, PostInput>;
  publishPost: () => Promise<void>;
  isPublishing: boolean;
}

/** A form that starts from the group's stored draft, and stores each edit. */
export function usePostForm(groupId: string): PostForm {
  const { community } = useAccount();
  const closeScreen = useCloseOwnScreen();
  const [draft, setDraft] = useContentDraft(groupId);
  const form = useSchemaForm(postInputSchema, {
    text: draft?.text ?? '',
    imagePath: draft?.imagePath ?? null,
  });
  // The button still receives taps during the closing animation.
  const isPublishedRef = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') setDraft(values);
        },
      }),
    [form, setDraft],
  );

  const [publishPost, isPublishing] = useSubmit(form, async () => {
    if (isPublishedRef.current) return;
    await community.publishDraft('post', groupId);
    isPublishedRef.current = true;
    playSuccessHaptic();
    closeScreen();
  });
  return { form, publishPost, isPublishing };
}
