import { type ReactNode, useState } from 'react';

import { listPhotoDates } from '@core/media/progressPhotos';

import { t } from '@/i18n';

import { Button } from '../Button';
import { SingleChoiceChips } from '../Chips';
import { Column } from '../Layout';
import { PhotoComparison } from './PhotoComparison';
import { type PhotoCollectionProps, PhotoDayCard } from './PhotoDayCard';

const DATES_PER_PAGE = 6;
const VIEWS = ['timeline', 'compare'] as const;

function PhotoTimeline(collectionProps: PhotoCollectionProps): ReactNode {
  const [visibleDateCount, setVisibleDateCount] = useState(DATES_PER_PAGE);
  const dates = listPhotoDates(collectionProps.photos);
  return (
    <>
      {dates.slice(0, visibleDateCount).map((date) => (
        <PhotoDayCard key={date} {...collectionProps} date={date} />
      ))}
      {dates.length > visibleDateCount && (
        <Button
          variant="secondary"
          label={t('media.photos.showEarlier')}
          onPress={() => setVisibleDateCount(visibleDateCount + DATES_PER_PAGE)}
        />
      )}
    </>
  );
}

/** Progress photos by date or side by side, for the member and for her coach. */
export function PhotoGallery(collectionProps: PhotoCollectionProps): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');
  return (
    <Column>
      <SingleChoiceChips
        label={t('media.photos.view')}
        options={VIEWS.map((value) => ({ value, label: t(`media.photos.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'timeline' ? (
        <PhotoTimeline {...collectionProps} />
      ) : (
        <PhotoComparison {...collectionProps} />
      )}
    </Column>
  );
}
