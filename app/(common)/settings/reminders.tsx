import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ExactAlarmSettings } from '@/components/reminders/ExactAlarmSettings';
import { MeasurementReminderSettings } from '@/components/reminders/MeasurementReminderSettings';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { WorkoutReminderSettings } from '@/components/reminders/WorkoutReminderSettings';
import { Section } from '@/components/Section';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { SwitchRow } from '@/components/SwitchRow';
import { useSavePreference } from '@/hooks/settings/useSavePreference';
import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

export default function ReminderSettingsScreen(): ReactNode {
  const { role, isUnreadEmailEnabled } = useUser();
  const savePreference = useSavePreference();
  return (
    <SettingsPage title={t('reminders.settings.title')}>
      <PermissionNotice message={t('reminders.permissionOffInSettings')} />
      {role === 'member' && (
        <>
          <WorkoutReminderSettings />
          <Section title={t('reminders.settings.habits')}>
            <ListCard>
              <ListRow
                titleVariant="bodyMedium"
                title={t('reminders.settings.habitTimes')}
                subtitle={t('reminders.settings.habitTimesHint')}
                onPress={() => router.push('/habits')}
              />
            </ListCard>
          </Section>
          <MeasurementReminderSettings />
          <ExactAlarmSettings />
        </>
      )}
      <Section title={t('reminders.settings.messages')}>
        <ListCard>
          <SwitchRow
            title={t('reminders.settings.unreadEmail')}
            subtitle={t('reminders.settings.unreadEmailHint')}
            value={isUnreadEmailEnabled}
            onChange={(isEnabled) => savePreference({ isUnreadEmailEnabled: isEnabled })}
          />
        </ListCard>
      </Section>
    </SettingsPage>
  );
}
