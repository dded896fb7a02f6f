import Columns2 from 'lucide-react-native/icons/columns-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '@core/common/dates';
import { listPhotoDates } from '@core/media/progressPhotos';
import { PHOTO_POSES } from '@core/progress/schemas';

import { t } from '@/i18n';
import { formatPhotoInterval, formatPose } from '@/lib/photos/formatPhoto';
import { SPACING } from '@/theme';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Row } from '../Layout';
import { SegmentedTabs } from '../SegmentedTabs';
import { Tag } from '../Tag';
import { ComparedPhoto } from './ComparedPhoto';
import type { PhotoCollectionProps } from './PhotoDayCard';

/** Shows one pose on two dates, by default the first and the latest that have the pose. */
export function PhotoComparison({ photos, onOpenPhoto }: PhotoCollectionProps): ReactNode {
  const [pose, setPose] = useState(
    () =>
      PHOTO_POSES.find((candidate) => photos.some((photo) => photo.pose === candidate)) ?? 'front',
  );
  const [selectedBefore, setSelectedBefore] = useState<IsoDate>();
  const [selectedAfter, setSelectedAfter] = useState<IsoDate>();
  const dates = listPhotoDates(photos);
  const poseDates = listPhotoDates(photos.filter((photo) => photo.pose === pose));
  const defaultDates = poseDates.length >= 2 ? poseDates : dates;
  // A selected date disappears when its last photo is deleted or made private.
  const beforeDate = dates.find((date) => date === selectedBefore) ?? defaultDates.at(-1);
  const afterDate = dates.find((date) => date === selectedAfter) ?? defaultDates[0];

  if (dates.length < 2 || !beforeDate || !afterDate) {
    return (
      <EmptyState
        icon={Columns2}
        tone="body"
        title={t('media.photos.compareEmptyTitle')}
        message={t('media.photos.compareEmptyMessage')}
      />
    );
  }

  const sharedProps = { photos, pose, onOpenPhoto };
  return (
    <Card style={styles.card}>
      <Row gap="sm" align="stretch">
        <ComparedPhoto
          {...sharedProps}
          label={t('media.photos.before')}
          date={beforeDate}
          onChangeDate={setSelectedBefore}
        />
        <ComparedPhoto
          {...sharedProps}
          label={t('media.photos.after')}
          date={afterDate}
          onChangeDate={setSelectedAfter}
        />
      </Row>
      <Row justify="center">
        <Tag tone="body" label={formatPhotoInterval(beforeDate, afterDate)} />
      </Row>
      <SegmentedTabs
        options={PHOTO_POSES.map((value) => ({ value, label: formatPose(value) }))}
        value={pose}
        onChange={setPose}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.sm } });
