import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { CycleLog } from '@/components/wellbeing/CycleLog';
import { LighterDayRequest } from '@/components/wellbeing/LighterDayRequest';
import { useSavePreference } from '@/hooks/settings/useSavePreference';
import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

export default function CycleScreen(): ReactNode {
  const { coachId, isCycleLogEnabled } = useUser();
  const savePreference = useSavePreference();
  return (
    <Screen
      header={<NavigationHeader title={t('wellbeing.cycle.title')} />}
      footer={isCycleLogEnabled && coachId !== null && <LighterDayRequest />}
    >
      {isCycleLogEnabled ? (
        <InitialSyncGate>
          <CycleLog />
        </InitialSyncGate>
      ) : (
        <EmptyState
          icon={Droplet}
          title={t('wellbeing.cycle.offTitle')}
          message={t('wellbeing.cycle.offMessage')}
          action={{
            label: t('wellbeing.cycle.turnOn'),
            onPress: () => savePreference({ isCycleLogEnabled: true }),
          }}
        />
      )}
    </Screen>
  );
}
