import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LOW_ADHERENCE_PERCENT } from '@core/coaching/attention';
import type { ClientSummary } from '@core/coaching/schemas';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';
import { describeClient, formatLastActivity } from '@/lib/coaching/formatClient';
import { SPACING } from '@/theme';

import { Avatar } from '../Avatar';
import { Column, Row } from '../Layout';
import { ProgressRing } from '../ProgressRing';
import { CountBadge } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AttentionTags } from './AttentionTags';

const RING_SIZE = 48;

function getAdherenceTone(percent: number): 'training' | 'nutrition' {
  return percent < LOW_ADHERENCE_PERCENT ? 'training' : 'nutrition';
}

function AdherenceRing({ percent }: { percent: number | null }): ReactNode {
  if (percent === null)
    return (
      <Text color="tertiary" align="center" style={styles.emptyRing}>
        –
      </Text>
    );
  return (
    <ProgressRing
      fraction={percent / 100}
      label={t('coaching.clients.adherence', { percent })}
      size={RING_SIZE}
      strokeWidth={4}
      tone={getAdherenceTone(percent)}
    >
      <Text
        variant="numberSmall"
        allowFontScaling={false}
        style={styles.percent}
      >{`${percent}%`}</Text>
    </ProgressRing>
  );
}

export const ClientRow = memo(function ClientRow({ client }: { client: ClientSummary }): ReactNode {
  const { percent } = client.adherence;
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={describeClient(client)}
      onPress={() => router.push(`/clients/${client.id}`)}
    >
      <Row style={styles.row}>
        {!isNarrow && <Avatar name={client.name} size={44} />}
        <Column fill gap="none">
          <Row gap="sm">
            <Text variant="rowTitle">{client.name}</Text>
            <CountBadge count={client.unreadCount} />
          </Row>
          <Text variant="caption" color="tertiary">
            {formatLastActivity(client)}
          </Text>
          {isLargeText && percent !== null && (
            <Text variant="captionMedium" color={getAdherenceTone(percent)}>
              {t('coaching.clients.adherence', { percent })}
            </Text>
          )}
          <AttentionTags client={client} />
        </Column>
        {!isLargeText && <AdherenceRing percent={percent} />}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  percent: { fontSize: 12 },
  emptyRing: { width: RING_SIZE },
});
