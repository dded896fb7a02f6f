import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { HistoryQuery } from '@/hooks/chat/useMessages';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { hasEarlierMessages } from '@/lib/chat/messageSequences';
import { SIZES, SPACING, usePalette } from '@/theme';

import { Button } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';

/** Appears above the oldest loaded message until the start of the thread is loaded. */
export function EarlierPageStatus({ history }: { history: HistoryQuery }): ReactNode {
  const palette = usePalette();
  const [retryRequest, isRetrying] = useAction(history.fetchEarlierPage);
  if (!hasEarlierMessages(history.messages)) return null;
  return (
    <Row gap="xs" justify="center" style={styles.status}>
      {history.error && !isRetrying ? (
        <>
          <Text variant="caption" color="secondary">
            {t('chat.earlierFailed')}
          </Text>
          <Button isCompact variant="plain" label={t('common.retry')} onPress={retryRequest} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.text.tertiary} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: SIZES.control, paddingHorizontal: SPACING.xl },
});
