import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';

import { QUANTITIES } from '@core/common/quantities';

import type { PlanBuilderState } from '@/hooks/plans/usePlanBuilder';
import { t } from '@/i18n';

import { Button } from '../../Button';
import { Row } from '../../Layout';
import { Notice } from '../../Notice';
import { Text } from '../../Text';
import { RepeatWeekSheet } from './RepeatWeekSheet';

export function BuilderFooter({ builder }: { builder: PlanBuilderState }): ReactNode {
  const { draft, selection, hasUnsavedChanges, clientCount, errorMessage } = builder;
  const [isRepeating, setIsRepeating] = useState(false);
  const canRepeatWeek =
    selection.week < QUANTITIES.planWeeks.max &&
    draft.workouts.some(({ week }) => week === selection.week);

  return (
    <>
      {errorMessage ? <Notice tone="error" icon={CircleAlert} message={errorMessage} /> : null}
      {!errorMessage && hasUnsavedChanges && clientCount > 0 && (
        <Text variant="caption" color="secondary" align="center">
          {t('plans.builder.pendingForClients', { count: clientCount })}
        </Text>
      )}
      <Row gap="sm" align="stretch">
        <Button
          fill
          variant="secondary"
          label={t('plans.repeat.open')}
          disabled={!canRepeatWeek}
          onPress={() => setIsRepeating(builder.validateWorkouts())}
        />
        {hasUnsavedChanges || draft.baseRevision === 0 ? (
          <Button
            fill
            label={t('plans.builder.save')}
            isLoading={builder.isSaving}
            onPress={builder.savePlan}
          />
        ) : (
          <Button
            fill
            label={t('plans.builder.assign')}
            disabled={draft.workouts.length === 0}
            onPress={() => router.push(`/assign-plan?planId=${draft.id}`)}
          />
        )}
      </Row>
      {isRepeating && (
        <RepeatWeekSheet
          draft={draft}
          sourceWeek={selection.week}
          onChange={builder.updateDraft}
          onClose={() => setIsRepeating(false)}
        />
      )}
    </>
  );
}
