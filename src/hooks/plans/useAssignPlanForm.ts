import { useRef } from 'react';
import type * as z from 'zod';

import type { ClientSummary } from '@core/coaching/schemas';
import { uuidSchema } from '@core/common/fields';
import { assignPlanRequestSchema } from '@core/plans/schemas';

import { t } from '@/i18n';
import { getToday } from '@/lib/clock';
import { playSuccessHaptic } from '@/lib/haptics';
import { createId } from '@/lib/ids';
import { getDefaultStartDate } from '@/lib/plans/assignOptions';
import { showToast } from '@/lib/toast';

import { useCloseOwnScreen } from '../useCloseOwnScreen';
import { type SchemaForm, useSchemaForm, useSubmit } from '../useSchemaForm';
import { useAssignmentActions } from './useAssignmentActions';

const formSchema = assignPlanRequestSchema
  .omit({ assignmentId: true })
  .extend({ planId: uuidSchema });
type AssignPlanValues = z.infer<typeof formSchema>;
export type AssignPlanForm = SchemaForm<AssignPlanValues, AssignPlanValues>;

export function useAssignPlanForm(
  initialPlanId: string | undefined,
  initialClients: readonly ClientSummary[],
): { form: AssignPlanForm; submitForm: () => Promise<void>; isSubmitting: boolean } {
  const { assignPlan } = useAssignmentActions();
  const closeScreen = useCloseOwnScreen();
  const form = useSchemaForm(formSchema, {
    planId: initialPlanId ?? '',
    memberIds: initialClients.map(({ id }) => id),
    startDate: getDefaultStartDate(initialClients, getToday()),
  });
  // A retry with the same plan and date reuses its id, so a lost response assigns nothing twice.
  const lastAttemptRef = useRef<{ key: string; assignmentId: string } | null>(null);

  const [submitForm, isSubmitting] = useSubmit(form, async ({ planId, memberIds, startDate }) => {
    const key = `${planId}:${startDate}`;
    if (lastAttemptRef.current?.key !== key)
      lastAttemptRef.current = { key, assignmentId: createId() };
    const { assignmentId } = lastAttemptRef.current;
    await assignPlan(planId, { assignmentId, memberIds, startDate });
    playSuccessHaptic();
    showToast(t('plans.assign.assigned', { count: memberIds.length }));
    closeScreen();
  });

  return { form, submitForm, isSubmitting };
}
