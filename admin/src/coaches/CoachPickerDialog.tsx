import { Hourglass } from 'lucide-react';
import { type ReactNode, useId } from 'react';
import * as z from 'zod';

import { FormDialog } from '../components/dialogs/FormDialog';
import { FieldMessage } from '../components/Fields';
import { Identity } from '../components/Identity';
import { Person } from '../components/Person';
import { QueryView } from '../components/QueryView';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { CoachLoad } from './CoachLoad';
import { useAssignableCoaches, useSoleCoachId } from './requests';

const NO_COACH_VALUE = 'none';

const selectionSchema = z.object({
  coachId: z
    .string()
    .min(1, 'Choose a coach.')
    .transform((value) => (value === NO_COACH_VALUE ? null : value)),
});

interface CoachPickerDialogProps {
  title: string;
  description: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Omitted from the options. When set, the options include unassigning. */
  currentCoachId: string | null;
  /** Receives null to unassign, and resolves to the success message. */
  onSubmit: (coachId: string | null) => Promise<string>;
}

export function CoachPickerDialog({
  currentCoachId,
  onSubmit,
  ...dialogProps
}: CoachPickerDialogProps): ReactNode {
  const coachesQuery = useAssignableCoaches();
  const soleCoachId = useSoleCoachId() ?? '';
  const form = useSchemaForm(selectionSchema, { coachId: currentCoachId ? '' : soleCoachId });
  const messageId = useId();
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      shouldConfirmDiscard={false}
      onSubmit={({ coachId }) => onSubmit(coachId)}
    >
      <QueryView query={coachesQuery}>
        {(coaches) => (
          <div
            className="options"
            role="radiogroup"
            aria-label="Coach"
            aria-describedby={messageId}
          >
            {coaches
              .filter(({ id }) => id !== currentCoachId)
              .map((coach) => (
                <label key={coach.id} className="option">
                  <input type="radio" value={coach.id} {...form.register('coachId')} />
                  <Person
                    person={coach}
                    caption={
                      coach.status === 'invited' ? "Invited, hasn't signed in yet" : undefined
                    }
                  />
                  <CoachLoad coach={coach} />
                </label>
              ))}
            {currentCoachId && (
              <label className="option">
                <input type="radio" value={NO_COACH_VALUE} {...form.register('coachId')} />
                <Identity
                  avatar={<Hourglass />}
                  tone="neutral"
                  title="No coach for now"
                  caption="Back to the waiting list"
                />
              </label>
            )}
          </div>
        )}
      </QueryView>
      <FieldMessage id={messageId} error={form.formState.errors.coachId?.message} />
    </FormDialog>
  );
}
