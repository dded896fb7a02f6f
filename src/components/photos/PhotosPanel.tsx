import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import type { ProgressPhoto } from '@core/progress/schemas';

import { useRecords } from '@/hooks/useRecords';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { SyncTag } from '../sync/SyncTag';
import { PhotoGallery } from './PhotoGallery';
import { SharingTag } from './SharingTag';

function PhotoStatusTag({ photo }: { photo: ProgressPhoto }): ReactNode {
  const syncStatus = useSyncStatus('progressPhotos', photo.id);
  if (syncStatus !== 'synced') return <SyncTag collection="progressPhotos" id={photo.id} />;
  return <SharingTag isShared={photo.sharedWithCoach} />;
}

export function PhotosPanel(): ReactNode {
  const photos = useRecords('progressPhotos');
  if (photos.length === 0)
    return (
      <EmptyState
        icon={Camera}
        tone="body"
        title={t('media.photos.emptyTitle')}
        message={t('media.photos.emptyMessage')}
      />
    );
  return (
    <PhotoGallery
      photos={photos}
      onOpenPhoto={({ id }) =>
        router.push({ pathname: '/photo/[photoId]', params: { photoId: id } })
      }
      onAddPhoto={(date) => router.push({ pathname: '/add-photos', params: { date } })}
      renderStatus={(photo) => <PhotoStatusTag photo={photo} />}
    />
  );
}
