import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DailyMetricField } from '@core/devices/dailyMetrics';

import { t } from '@/i18n';
import { formatDailyMetric } from '@/lib/devices/formatDevices';
import { SPACING } from '@/theme';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

const FIELD_ICONS = { steps: Footprints, sleepMin: Moon };

interface ActivityTileProps {
  field: DailyMetricField;
  value: number | null;
  caption: string;
  onPress?: () => void;
}

export function ActivityTile({ field, value, caption, onPress }: ActivityTileProps): ReactNode {
  return (
    <Card accessible onPress={onPress} style={styles.tile}>
      <Row gap="sm">
        <Icon icon={FIELD_ICONS[field]} size={16} color="body" />
        <Text variant="label" color="secondary">
          {t(`devices.activity.${field}`)}
        </Text>
      </Row>
      <Text variant="numberMedium">{formatDailyMetric(field, value)}</Text>
      <Text variant="tag" color="tertiary">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: SPACING.xs, padding: SPACING.md } });
