import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ImageVariant } from '@core/media/schemas';

import { useImageUri } from '@/hooks/media/useImageUri';
import { t } from '@/i18n';
import { createStyles, DURATIONS_MS } from '@/theme';

import { Icon } from '../Icon';

interface MediaImageProps {
  /** A local path or a server path. */
  path: string;
  label: string;
  variant?: ImageVariant;
  contentFit?: 'cover' | 'contain';
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({
  path,
  label,
  variant = 'thumbnail',
  contentFit = 'cover',
  style,
}: MediaImageProps): ReactNode {
  const styles = useStyles();
  const { data: uri, isError } = useImageUri(path, variant);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isUnavailable = uri ? uri === failedUri : isError;

  return (
    <View
      accessible
      role="img"
      aria-label={isUnavailable ? t('media.unavailable', { label }) : label}
      style={[styles.frame, style]}
    >
      {isUnavailable && <Icon icon={ImageOff} color="tertiary" />}
      {uri && !isUnavailable ? (
        <Image
          accessibilityLabel=""
          source={{ uri, cacheKey: `${variant}:${path}` }}
          // The library's disk cache would outlive sign-out, and hold a client's photos for a coach.
          cachePolicy="memory"
          recyclingKey={path}
          contentFit={contentFit}
          transition={DURATIONS_MS.fast}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.surfaceInset,
  },
}));
