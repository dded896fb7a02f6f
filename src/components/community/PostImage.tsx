import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { RADII } from '@/theme';

import { ImageViewer } from '../media/ImageViewer';
import { MediaImage } from '../media/MediaImage';
import { Touchable } from '../Touchable';

export function PostImage({ path, authorName }: { path: string; authorName: string }): ReactNode {
  const [viewedPath, setViewedPath] = useState<string | null>(null);
  const label = t('community.post.photoBy', { name: authorName });
  return (
    <View>
      <Touchable aria-label={label} onPress={() => setViewedPath(path)}>
        <MediaImage path={path} variant="full" label={label} style={styles.image} />
      </Touchable>
      <ImageViewer path={viewedPath} onClose={() => setViewedPath(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.control },
});
