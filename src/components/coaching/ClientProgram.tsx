import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import type { ClientSummary } from '@core/coaching/schemas';
import { findTargetOnDate } from '@core/food/nutrients';
import type { RecordReader } from '@core/sync/RecordSet';

import { t } from '@/i18n';
import { formatPlanStatus } from '@/lib/coaching/formatClient';
import { formatKcal } from '@/lib/food/formatFood';

import { ListCard } from '../Card';
import { Section } from '../Section';
import { SettingsRow } from '../settings/SettingsRow';

function formatActiveCount(count: number): string {
  return count === 0 ? t('common.notSet') : t('coaching.program.activeCount', { count });
}

export function ClientProgram({
  client,
  records,
}: {
  client: ClientSummary;
  records: RecordReader;
}): ReactNode {
  const target = findTargetOnDate(records, client.today);
  const activeHabits = records.list('habits').filter(({ active }) => active);
  const activeGoals = records.list('goals').filter(({ status }) => status === 'active');
  return (
    <Section title={t('coaching.program.title')}>
      <ListCard>
        <SettingsRow
          icon={Dumbbell}
          color="training"
          title={t('coaching.program.plan')}
          value={formatPlanStatus(client)}
          onPress={() => router.push(`/clients/${client.id}/plan`)}
        />
        <SettingsRow
          icon={CircleCheck}
          color="habit"
          title={t('coaching.program.habits')}
          value={formatActiveCount(activeHabits.length)}
          onPress={() => router.push(`/clients/${client.id}/habits`)}
        />
        <SettingsRow
          icon={Target}
          color="body"
          title={t('coaching.program.goals')}
          value={formatActiveCount(activeGoals.length)}
          onPress={() => router.push(`/clients/${client.id}/goals`)}
        />
        <SettingsRow
          icon={Utensils}
          color="nutrition"
          title={t('coaching.program.nutritionTargets')}
          value={target ? formatKcal(target.kcal) : t('common.notSet')}
          onPress={() => router.push(`/clients/${client.id}/edit-targets`)}
        />
      </ListCard>
    </Section>
  );
}
