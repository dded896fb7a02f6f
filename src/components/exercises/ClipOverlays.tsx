import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAccount, useIsOnline } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { PALETTES, SPACING } from '@/theme';

import { Button } from '../Button';
import { Text } from '../Text';

export function ClipSpinner(): ReactNode {
  return (
    <View style={styles.overlay}>
      <ActivityIndicator
        aria-label={t('exercises.clip.loading')}
        color={PALETTES.light.training.text}
      />
    </View>
  );
}

/** Also calls `onRetry` when the connection returns. */
export function ClipError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { connection } = useAccount();
  const isOnline = useIsOnline();
  useEffect(
    () =>
      connection.subscribe((current, previous) => {
        if (current.isOnline && !previous.isOnline) onRetry();
      }),
    [connection, onRetry],
  );

  return (
    <View style={styles.error}>
      <Text role="alert" variant="captionMedium" color="secondary" align="center">
        {t(isOnline ? 'exercises.clip.failed' : 'exercises.clip.offline')}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon={RotateCw}
        label={t('common.retry')}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  error: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: PALETTES.light.training.tint,
  },
});
