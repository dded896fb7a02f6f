import ImageOff from 'lucide-react-native/icons/image-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { IsoDate } from '@core/common/dates';
import { listPosePhotos, type PhotoPose } from '@core/media/progressPhotos';
import { PHOTO_POSES, type ProgressPhoto } from '@core/progress/schemas';

import { t } from '@/i18n';
import { formatFullDate } from '@/lib/formatDate';
import { formatPhotoLabel, formatPose } from '@/lib/photos/formatPhoto';
import { MaxFontScaleContext } from '@/theme';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { MediaImage } from '../media/MediaImage';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { EmptyPhotoFrame, PHOTO_FRAME_STYLE } from './PhotoFrame';

/** A status must fit below a photo, which is a third of the card wide. */
const MAX_STATUS_FONT_SCALE = 1.2;

export interface PhotoCollectionProps {
  photos: readonly ProgressPhoto[];
  onOpenPhoto: (photo: ProgressPhoto) => void;
  /** Makes the placeholder of a missing pose a button. */
  onAddPhoto?: (date: IsoDate) => void;
  /** Appears below each photo. */
  renderStatus?: (photo: ProgressPhoto) => ReactNode;
}

type PhotoDayProps = PhotoCollectionProps & { date: IsoDate };

function PosePhotos({
  photos,
  date,
  pose,
  onOpenPhoto,
  onAddPhoto,
  renderStatus,
}: PhotoDayProps & { pose: PhotoPose }): ReactNode {
  const posePhotos = listPosePhotos(photos, date, pose);
  if (posePhotos.length > 0) {
    return posePhotos.map((photo) => (
      <Touchable key={photo.id} onPress={() => onOpenPhoto(photo)}>
        <Column gap="sm" align="center">
          <MediaImage
            path={photo.storagePath}
            label={formatPhotoLabel(photo)}
            style={PHOTO_FRAME_STYLE}
          />
          <MaxFontScaleContext value={MAX_STATUS_FONT_SCALE}>
            {renderStatus?.(photo)}
          </MaxFontScaleContext>
        </Column>
      </Touchable>
    ));
  }
  if (!onAddPhoto) return <EmptyPhotoFrame icon={ImageOff} label={formatPose(pose)} />;
  return (
    <Touchable
      aria-label={t('media.photos.addPose', { pose: formatPose(pose) })}
      onPress={() => onAddPhoto(date)}
    >
      <EmptyPhotoFrame icon={Plus} label={formatPose(pose)} />
    </Touchable>
  );
}

export function PhotoDayCard(dayProps: PhotoDayProps): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {formatFullDate(dayProps.date)}
      </Text>
      <Row gap="sm" align="flex-start">
        {PHOTO_POSES.map((pose) => (
          <Column key={pose} fill>
            <PosePhotos {...dayProps} pose={pose} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
