import type { ReactNode } from 'react';

import { type AdminGroup, newGroupSchema } from '@core/admin/community';
import { DEFAULT_GROUP_ILLUSTRATION } from '@core/community/schemas';

import { useAssignableCoaches, useSoleCoachId } from '../coaches/requests';
import { FormDialog } from '../components/dialogs/FormDialog';
import { CheckboxField, SelectField, TextAreaField, TextField } from '../components/Fields';
import { QueryView } from '../components/QueryView';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { IllustrationField } from './IllustrationField';
import { saveGroup } from './requests';

/** Adds a group when `group` is undefined. */
export function GroupDialog({ group }: { group?: AdminGroup }): ReactNode {
  const coachesQuery = useAssignableCoaches();
  const soleCoachId = useSoleCoachId();
  const form = useSchemaForm(newGroupSchema, {
    name: group?.name ?? '',
    description: group?.description ?? '',
    open: group?.open ?? true,
    illustration: group?.illustration ?? DEFAULT_GROUP_ILLUSTRATION,
    coachId: group?.coachId ?? soleCoachId ?? '',
  });
  return (
    <FormDialog
      title={group ? `Edit ${group.name}` : 'Add a group'}
      submitLabel="Save"
      form={form}
      onSubmit={(fields) => saveGroup(group?.id, fields)}
    >
      <TextField name="name" label="Name" />
      <TextAreaField name="description" label="Description (optional)" />
      <IllustrationField />
      <QueryView query={coachesQuery} skeletonRowCount={1}>
        {(coaches) => (
          <SelectField
            name="coachId"
            label="Coach"
            hint="Every coach moderates an open group. Only this coach moderates a closed one."
          >
            <option value="" disabled>
              Choose a coach
            </option>
            {coaches.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </SelectField>
        )}
      </QueryView>
      {!group && (
        <CheckboxField
          name="open"
          label="Open to every member"
          hint="Otherwise the coach adds her clients. This can't be changed later."
        />
      )}
    </FormDialog>
  );
}
