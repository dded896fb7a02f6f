import type { ReactNode } from 'react';

import { getTimeOfDay, getWorkoutFireTime } from '@core/reminders/reminders';

import { useSavePreference } from '@/hooks/settings/useSavePreference';
import { useUser } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatTime } from '@/lib/formatDate';

import { Button } from '../Button';
import { ListCard } from '../Card';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { TimeRow } from './TimeRow';

export function WorkoutReminderSettings(): ReactNode {
  const user = useUser();
  const savePreference = useSavePreference();
  const reminderTime = getTimeOfDay(getWorkoutFireTime(user, useToday()));
  const hasChosenTime = user.workoutReminderTime !== null;

  return (
    <Section title={t('reminders.settings.workouts')}>
      <ListCard>
        <SwitchRow
          title={t('reminders.settings.workoutSwitch')}
          value={user.isWorkoutReminderEnabled}
          onChange={(isWorkoutReminderEnabled) => savePreference({ isWorkoutReminderEnabled })}
        />
        <TimeRow
          title={t('reminders.settings.workoutTime')}
          time={user.preferredWorkoutTime}
          onChange={(preferredWorkoutTime) => savePreference({ preferredWorkoutTime })}
        />
        {user.isWorkoutReminderEnabled && (
          <TimeRow
            title={t('reminders.settings.reminderTime')}
            time={reminderTime}
            valueText={
              hasChosenTime
                ? undefined
                : t('reminders.settings.defaultReminder', { time: formatTime(reminderTime) })
            }
            onChange={(workoutReminderTime) => savePreference({ workoutReminderTime })}
          />
        )}
        {user.isWorkoutReminderEnabled && hasChosenTime && (
          <Button
            variant="plain"
            isCompact
            label={t('reminders.settings.useDefault')}
            onPress={() => savePreference({ workoutReminderTime: null })}
          />
        )}
      </ListCard>
    </Section>
  );
}
