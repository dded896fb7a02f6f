import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';

import type { RecordReader } from '@core/sync/RecordSet';

import { useClientRecords } from '@/hooks/useClientRecords';
import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { ImageViewer } from '../media/ImageViewer';
import { QueryView } from '../QueryView';
import { Skeleton } from '../Skeleton';
import { PhotoGallery } from './PhotoGallery';

function SharedPhotos({ records }: { records: RecordReader }): ReactNode {
  // The state is an id, so the viewer closes as soon as the client makes the photo private.
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const photos = records.list('progressPhotos');
  const openPhoto = photos.find((photo) => photo.id === openPhotoId);

  if (photos.length === 0)
    return (
      <EmptyState
        icon={Lock}
        tone="body"
        title={t('media.photos.clientEmptyTitle')}
        message={t('media.photos.clientEmptyMessage')}
      />
    );
  return (
    <>
      <PhotoGallery photos={photos} onOpenPhoto={({ id }) => setOpenPhotoId(id)} />
      <ImageViewer path={openPhoto?.storagePath ?? null} onClose={() => setOpenPhotoId(null)} />
    </>
  );
}

export function ClientPhotos({ memberId }: { memberId: string }): ReactNode {
  const query = useClientRecords(memberId, { collections: ['progressPhotos'] });
  return (
    <QueryView query={query} skeleton={<Skeleton height={200} />}>
      {(records) => <SharedPhotos records={records} />}
    </QueryView>
  );
}
