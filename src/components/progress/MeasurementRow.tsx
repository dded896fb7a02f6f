import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '@core/common/dates';
import type { Measurement } from '@core/progress/schemas';

import { formatRelativeDate } from '@/lib/formatDate';
import { SIZES, SPACING } from '@/theme';

import { Row } from '../Layout';
import { ImportSourceTag } from '../sync/ImportSourceTag';
import { SyncTag } from '../sync/SyncTag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface MeasurementRowProps {
  measurement: Measurement;
  valueText: string;
  today: IsoDate;
  onOpen?: (measurement: Measurement) => void;
}

export const MeasurementRow = memo(function MeasurementRow({
  measurement,
  valueText,
  today,
  onOpen,
}: MeasurementRowProps): ReactNode {
  const content = (
    <Row accessible={!onOpen} style={styles.row}>
      <Row gap="sm" fill wrap>
        <Text>{formatRelativeDate(measurement.date, today)}</Text>
        <ImportSourceTag provider={measurement.provider} />
        <SyncTag collection="measurements" id={measurement.id} />
      </Row>
      <Text variant="numberSmall" isTabular>
        {valueText}
      </Text>
    </Row>
  );
  return onOpen ? <Touchable onPress={() => onOpen(measurement)}>{content}</Touchable> : content;
});

const styles = StyleSheet.create({
  row: { minHeight: SIZES.control, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
