import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';

import type { IsoDate } from '@core/common/dates';
import { listPhotoDates, listPosePhotos, type PhotoPose } from '@core/media/progressPhotos';

import { t } from '@/i18n';
import { formatShortDate } from '@/lib/formatDate';
import { formatPhotoLabel } from '@/lib/photos/formatPhoto';

import { SingleChoiceChips } from '../Chips';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { MediaImage } from '../media/MediaImage';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { PhotoCollectionProps } from './PhotoDayCard';
import { EmptyPhotoFrame, PHOTO_FRAME_STYLE } from './PhotoFrame';

interface ComparedPhotoProps extends Pick<PhotoCollectionProps, 'photos' | 'onOpenPhoto'> {
  label: string;
  date: IsoDate;
  pose: PhotoPose;
  onChangeDate: (date: IsoDate) => void;
}

/** One side of a comparison, with the control that changes its date. */
export function ComparedPhoto({
  photos,
  onOpenPhoto,
  label,
  date,
  pose,
  onChangeDate,
}: ComparedPhotoProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [photo] = listPosePhotos(photos, date, pose);
  const dateOptions = listPhotoDates(photos).map((value) => ({
    value,
    label: formatShortDate(value),
  }));

  function selectDate(selectedDate: IsoDate): void {
    setIsSheetVisible(false);
    onChangeDate(selectedDate);
  }

  return (
    <Column gap="sm" fill justify="space-between">
      <Touchable
        aria-label={`${label}, ${formatShortDate(date)}`}
        onPress={() => setIsSheetVisible(true)}
      >
        <Text variant="label" color="tertiary" align="center">
          {label}
        </Text>
        <Row gap="xs" justify="center">
          <Text variant="rowTitle" align="center">
            {formatShortDate(date)}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Row>
      </Touchable>
      {photo ? (
        <Touchable onPress={() => onOpenPhoto(photo)}>
          <MediaImage
            path={photo.storagePath}
            label={formatPhotoLabel(photo)}
            variant="full"
            style={PHOTO_FRAME_STYLE}
          />
        </Touchable>
      ) : (
        <EmptyPhotoFrame icon={ImageOff} label={t('media.photos.poseMissing')} />
      )}
      <Sheet
        title={t('common.chooseDate')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <SingleChoiceChips label={label} options={dateOptions} value={date} onChange={selectDate} />
      </Sheet>
    </Column>
  );
}
