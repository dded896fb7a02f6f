import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoPose } from '@core/media/progressPhotos';

import { t } from '@/i18n';
import { formatPose } from '@/lib/photos/formatPhoto';
import { SPACING } from '@/theme';

import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { ImageSourceSheet } from '../media/ImageSourceSheet';
import { MediaImage } from '../media/MediaImage';
import { Touchable } from '../Touchable';
import { EmptyPhotoFrame, PHOTO_FRAME_STYLE } from './PhotoFrame';

interface PosePickerProps {
  pose: PhotoPose;
  path: string | null;
  onChange: (path: string | null) => void;
}

/** Picks, replaces or removes the photo of one pose. */
export function PosePicker({ pose, path, onChange }: PosePickerProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const poseLabel = formatPose(pose);
  return (
    <Column gap="none" fill>
      <Touchable
        aria-label={t(path ? 'media.photos.changePose' : 'media.photos.addPose', {
          pose: poseLabel,
        })}
        onPress={() => setIsSheetVisible(true)}
      >
        {path ? (
          <MediaImage path={path} label={poseLabel} style={PHOTO_FRAME_STYLE} />
        ) : (
          <EmptyPhotoFrame icon={Camera} label={poseLabel} />
        )}
      </Touchable>
      {path !== null && (
        <IconButton
          icon={X}
          label={t('media.photos.removePose', { pose: poseLabel })}
          onPress={() => onChange(null)}
          style={styles.removeButton}
        />
      )}
      <ImageSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPicked={onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ removeButton: { alignSelf: 'center', marginTop: -SPACING.md } });
