import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROVIDER_DATA_TYPES } from '@core/devices/providers';
import type { Provider } from '@core/sync/recordFields';

import { type LinkState, useDeviceLink } from '@/hooks/devices/useDeviceLink';
import { useConnectSource } from '@/hooks/devices/useLinkActions';
import { useHealthHub } from '@/hooks/devices/useSources';
import { t } from '@/i18n';
import { formatDataTypes } from '@/lib/devices/formatDevices';
import { SPACING } from '@/theme';

import { Button } from '../Button';
import { ListCard } from '../Card';
import { Row } from '../Layout';
import { Text } from '../Text';
import { DataTypeTags } from './DataTypeTags';
import { SourceRow } from './SourceRow';

function SkippedTypesRow({ provider, skippedTypes }: LinkState): ReactNode {
  const { reportsPermissions, openSettings } = useHealthHub();
  const [connectSource] = useConnectSource(provider);
  const isHub = provider === 'healthHub';
  const types = formatDataTypes(skippedTypes).toLowerCase();
  return (
    <Row wrap justify="flex-end" style={styles.skippedTypes}>
      <Text variant="caption" color="secondary" style={styles.message}>
        {t(isHub && !reportsPermissions ? 'devices.link.emptyTypes' : 'devices.link.deniedTypes', {
          types,
        })}
      </Text>
      <Button
        variant="plain"
        isCompact
        label={t('devices.link.change')}
        onPress={isHub ? openSettings : connectSource}
      />
    </Row>
  );
}

/** A source's status and, while it is connected, the types that are read and skipped. */
export function SourceCard({
  provider,
  onOpen,
}: {
  provider: Provider;
  onOpen?: () => void;
}): ReactNode {
  const link = useDeviceLink(provider);
  const isConnected = link.status === 'connected';
  const readTypes = PROVIDER_DATA_TYPES[provider].filter(
    (type) => !link.skippedTypes.includes(type),
  );
  return (
    <ListCard>
      <SourceRow provider={provider} onOpen={onOpen} />
      {isConnected && readTypes.length > 0 && (
        <View style={styles.readTypes}>
          <DataTypeTags types={readTypes} areGranted />
        </View>
      )}
      {isConnected && link.skippedTypes.length > 0 && <SkippedTypesRow {...link} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  readTypes: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  skippedTypes: { rowGap: 0, padding: SPACING.sm, paddingLeft: SPACING.lg },
  // With large text, the minimum width moves the button to its own line.
  message: { flex: 1, minWidth: '60%' },
});
