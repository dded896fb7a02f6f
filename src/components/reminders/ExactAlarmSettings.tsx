import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';

import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const ANDROID_14_API_LEVEL = 34;

/** From Android 14, exact alarms start out denied, and only the system's settings can grant them. */
export function ExactAlarmSettings(): ReactNode {
  const [openAlarmSettings] = useAction(() =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  );
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_14_API_LEVEL) return null;
  return (
    <Section title={t('reminders.settings.timing')}>
      <ListCard>
        <ListRow
          titleVariant="bodyMedium"
          title={t('reminders.settings.exactAlarms')}
          subtitle={t('reminders.settings.exactAlarmsHint')}
          onPress={openAlarmSettings}
        />
      </ListCard>
    </Section>
  );
}
