import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { SIZES, usePalette } from '@/theme';

import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface PageStatusProps {
  /** Null while the page loads. */
  errorMessage: string | null;
  onRetry: () => Promise<unknown>;
}

/** Takes the position of the page that a list has not loaded yet. */
export function PageStatus({ errorMessage, onRetry }: PageStatusProps): ReactNode {
  const palette = usePalette();
  const [retryRequest, isRetrying] = useAction(onRetry);
  return (
    <Row wrap gap="xs" justify="center" style={styles.status}>
      {errorMessage && !isRetrying ? (
        <>
          <Text variant="caption" color="secondary" align="center">
            {errorMessage}
          </Text>
          <Button isCompact variant="plain" label={t('common.retry')} onPress={retryRequest} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.text.tertiary} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ status: { minHeight: SIZES.control, alignContent: 'center' } });
