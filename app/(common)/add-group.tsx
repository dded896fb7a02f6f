import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  DEFAULT_GROUP_ILLUSTRATION,
  type Group,
  GROUP_ILLUSTRATIONS,
  groupInputSchema,
} from '@core/community/schemas';

import { GroupCard } from '@/components/community/GroupCard';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { createNextKeyProps, TextField } from '@/components/forms/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

const DEFAULT_VALUES = {
  name: '',
  description: '',
  open: true,
  illustration: DEFAULT_GROUP_ILLUSTRATION,
} as const;
const VISIBILITY_OPTIONS = [
  { value: true, label: t('community.group.open') },
  { value: false, label: t('community.group.closed') },
];
const ILLUSTRATION_OPTIONS = GROUP_ILLUSTRATIONS.map((value) => ({
  value,
  label: t(`community.newGroup.illustrations.${value}`),
}));

/** Only coaches open it. It is a modal of the stack that holds the directory and the new group. */
export default function AddGroupScreen(): ReactNode {
  const { community } = useAccount();
  const form = useSchemaForm(groupInputSchema, DEFAULT_VALUES);
  const values = { ...DEFAULT_VALUES, ...useWatch({ control: form.control }) };
  const title = t('community.newGroup.title');
  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel={t('community.newGroup.create')}
      onSave={(data) =>
        community.sendChange<{ group: Group }>({ method: 'post', url: '/groups', data })
      }
      onSaved={({ group }) => router.replace(`/group/${group.id}`)}
    >
      <GroupCard group={{ ...values, name: values.name.trim() || title, memberCount: 1 }} />
      <TextField
        control={form.control}
        name="name"
        label={t('community.newGroup.name')}
        {...createNextKeyProps(() => form.setFocus('description'))}
      />
      <TextField
        control={form.control}
        name="description"
        label={t('community.newGroup.description')}
        returnKeyType="done"
      />
      <ChoiceField
        control={form.control}
        name="open"
        label={t('community.newGroup.visibility')}
        hint={t(values.open ? 'community.newGroup.openHint' : 'community.newGroup.closedHint')}
        options={VISIBILITY_OPTIONS}
      />
      <ChoiceField
        control={form.control}
        name="illustration"
        label={t('community.newGroup.illustration')}
        options={ILLUSTRATION_OPTIONS}
      />
    </FormScreen>
  );
}
