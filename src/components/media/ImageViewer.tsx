import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useImageUri } from '@/hooks/media/useImageUri';
import { t } from '@/i18n';
import { ColorSchemeContext, PALETTES, SPACING } from '@/theme';

import { ErrorState } from '../ErrorState';
import { IconButton } from '../IconButton';
import { MediaImage } from './MediaImage';
import { ZoomableView } from './ZoomableView';

function ViewerContent({ path }: { path: string }): ReactNode {
  const { data: uri, error, refetch } = useImageUri(path, 'full');
  if (uri) {
    return (
      <ZoomableView>
        <MediaImage
          path={path}
          label={t('media.photo')}
          variant="full"
          contentFit="contain"
          style={styles.viewer}
        />
      </ZoomableView>
    );
  }
  return (
    <View style={styles.status}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={PALETTES.dark.text.primary} />
      )}
    </View>
  );
}

/** Shows the image at `path` full screen. A null `path` closes it. */
export function ImageViewer({
  path,
  onClose,
}: {
  path: string | null;
  onClose: () => void;
}): ReactNode {
  const insets = useSafeAreaInsets();
  if (path === null) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('media.photo')}
      onRequestClose={onClose}
    >
      <ColorSchemeContext value="dark">
        <GestureHandlerRootView style={styles.viewer}>
          <StatusBar style="light" />
          <ViewerContent path={path} />
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={onClose}
            style={[styles.closeButton, { top: insets.top + SPACING.sm }]}
          />
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: PALETTES.dark.background },
  status: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
  closeButton: { position: 'absolute', left: SPACING.xl },
});
