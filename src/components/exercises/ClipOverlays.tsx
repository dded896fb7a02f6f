import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useAccount';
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

export function ClipError({ onRetry }: { onRetry: () => void }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View style={[styles.overlay, styles.error]}>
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
  error: { gap: SPACING.md, padding: SPACING.lg, backgroundColor: PALETTES.light.training.tint },
});
