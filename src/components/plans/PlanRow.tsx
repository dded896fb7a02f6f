import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { PlanListEntry } from '@/lib/plans/planListEntries';
import { SPACING } from '@/theme';

import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

export function PlanRow({
  plan,
  onPress,
}: {
  plan: PlanListEntry;
  onPress?: () => void;
}): ReactNode {
  const { clientCount, hasDraft } = plan;
  return (
    <ListRow
      title={plan.title.trim() || t('plans.untitled')}
      subtitle={joinDetails(
        t('plans.weekCount', { count: plan.weeks }),
        t('plans.workoutCount', { count: plan.workoutCount }),
      )}
      leading={<ExerciseThumbnail exerciseId={plan.firstExerciseId ?? ''} size={64} />}
      onPress={onPress}
    >
      {(clientCount > 0 || hasDraft) && (
        <Row gap="xs" wrap style={styles.tags}>
          {clientCount > 0 && (
            <Tag
              tone="nutrition"
              icon={Users}
              label={t('plans.clientCount', { count: clientCount })}
            />
          )}
          {hasDraft && <Tag tone="habit" icon={Pencil} label={t('plans.list.draft')} />}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ tags: { marginTop: SPACING.xs } });
