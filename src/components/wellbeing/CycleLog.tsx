import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import { type ReactNode, useState } from 'react';

import { useAccount, useUpdateProfile, useUser } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';

import { ListCard } from '../Card';
import { SettingsRow } from '../settings/SettingsRow';
import { CycleCalendar } from './CycleCalendar';
import { CycleDayEditor } from './CycleDayEditor';

export function CycleLog(): ReactNode {
  const { profile } = useAccount();
  const { isCycleSharedWithCoach } = useUser();
  const updateProfile = useUpdateProfile();
  const [selectedDate, setSelectedDate] = useState(useToday());
  const [disableLog] = useAction(async () => {
    // Fails offline, so the log never looks disabled while the coach can still read it.
    if (isCycleSharedWithCoach) await profile.sendUpdate({ isCycleSharedWithCoach: false });
    await updateProfile({ isCycleLogEnabled: false });
  });

  return (
    <>
      <CycleCalendar selectedDate={selectedDate} onSelect={setSelectedDate} />
      <CycleDayEditor date={selectedDate} />
      <ListCard>
        <SettingsRow
          icon={isCycleSharedWithCoach ? Eye : Lock}
          title={t(isCycleSharedWithCoach ? 'wellbeing.cycle.shared' : 'wellbeing.cycle.private')}
          onPress={() => router.push('/settings/coach-access')}
        />
        <SettingsRow
          icon={Power}
          title={t('wellbeing.cycle.turnOff')}
          subtitle={t('wellbeing.cycle.turnOffHint')}
          trailing={false}
          onPress={disableLog}
        />
      </ListCard>
    </>
  );
}
