import type { ReactNode } from 'react';

import { useHealthHub } from '@/hooks/devices/useSources';
import { t } from '@/i18n';
import { formatSourceName } from '@/lib/formatSource';

import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { SourceAvatar } from './SourceAvatar';
import { SourceCard } from './SourceCard';

export function HubCard({ onOpen }: { onOpen?: () => void }): ReactNode {
  const { availability, openSettings } = useHealthHub();
  if (availability === 'available') return <SourceCard provider="healthHub" onOpen={onOpen} />;
  return (
    <ListCard>
      <ListRow
        title={formatSourceName('healthHub')}
        subtitle={t(`devices.link.${availability}`)}
        leading={<SourceAvatar provider="healthHub" />}
        accessory={
          availability === 'needsInstall' && (
            <Button
              isCompact
              variant="secondary"
              label={t('devices.link.install')}
              onPress={openSettings}
            />
          )
        }
      />
    </ListCard>
  );
}
