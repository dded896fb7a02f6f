import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '@core/common/dates';
import { PROVIDER_DATA_TYPES } from '@core/devices/providers';
import type { Provider } from '@core/sync/recordFields';

import { type LinkState, useDeviceLink } from '@/hooks/devices/useDeviceLink';
import { useToday } from '@/hooks/useClock';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';
import { getLocalDate } from '@/lib/clock';
import { formatDataTypes, formatSyncTime } from '@/lib/devices/formatDevices';
import { formatSourceName } from '@/lib/formatSource';
import { SPACING } from '@/theme';

import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';
import { ConnectButton } from './ConnectButton';
import { SourceAvatar } from './SourceAvatar';

function describeLink({ status, lastSyncAt, hasSyncFailed }: LinkState, today: IsoDate): string {
  if (status !== 'connected') return t(`devices.link.${status}`);
  if (!lastSyncAt) return t(hasSyncFailed ? 'devices.link.neverSynced' : 'devices.link.importing');
  const time = formatSyncTime(lastSyncAt, today);
  return t(
    getLocalDate(lastSyncAt) === today ? 'devices.link.syncedToday' : 'devices.link.synced',
    { time },
  );
}

function renderAccessory(link: LinkState, onOpen?: () => void): ReactNode {
  const { status, hasSyncFailed } = link;
  if (status === 'connected') {
    return hasSyncFailed ? (
      <Tag tone="habit" label={t('devices.link.retrying')} />
    ) : (
      <Tag tone="nutrition" icon={Check} label={t('devices.link.connected')} />
    );
  }
  if (!onOpen) return null;
  const variant = status === 'expired' ? 'primary' : 'secondary';
  return <ConnectButton isCompact link={link} variant={variant} onPress={onOpen} />;
}

/** A source with its status. `onOpen` makes a connected row pressable, and gives any other a button. */
export function SourceRow({
  provider,
  onOpen,
}: {
  provider: Provider;
  onOpen?: () => void;
}): ReactNode {
  const link = useDeviceLink(provider);
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const isOffer = link.status === 'disconnected' && onOpen !== undefined;
  const accessory = renderAccessory(link, onOpen);
  return (
    <ListRow
      title={formatSourceName(provider)}
      subtitle={
        isOffer ? formatDataTypes(PROVIDER_DATA_TYPES[provider]) : describeLink(link, today)
      }
      leading={<SourceAvatar provider={provider} />}
      trailing={isNarrow ? undefined : accessory}
      onPress={link.status === 'connected' ? onOpen : undefined}
    >
      {isNarrow && accessory && <Row style={styles.stackedAccessory}>{accessory}</Row>}
    </ListRow>
  );
}

const styles = StyleSheet.create({ stackedAccessory: { marginTop: SPACING.xs } });
