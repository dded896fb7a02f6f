import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ProgressPhoto } from '@core/progress/schemas';

import { IconButton } from '@/components/IconButton';
import { ImageViewer } from '@/components/media/ImageViewer';
import { MediaImage } from '@/components/media/MediaImage';
import { NavigationHeader } from '@/components/NavigationHeader';
import { PhotoSharingSwitch } from '@/components/photos/PhotoSharingSwitch';
import { MissingRecordScreen } from '@/components/progress/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { SyncTag } from '@/components/sync/SyncTag';
import { Touchable } from '@/components/Touchable';
import { usePhotoActions } from '@/hooks/photos/usePhotoActions';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';
import { formatPhotoLabel } from '@/lib/photos/formatPhoto';
import { RADII } from '@/theme';

function PhotoDetail({ photo }: { photo: ProgressPhoto }): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { deletePhoto } = usePhotoActions();
  const [deleteAndClose] = useAction(() => deletePhoto(photo).then(closeScreen));
  const label = formatPhotoLabel(photo);
  const deleteButton = (
    <IconButton icon={Trash} label={t('media.photos.delete')} onPress={deleteAndClose} />
  );

  return (
    <Screen header={<NavigationHeader title={label} trailing={deleteButton} />}>
      <Touchable
        aria-label={t('media.viewPhoto')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.photo}
      >
        <MediaImage path={photo.storagePath} label={label} variant="full" style={styles.photo} />
      </Touchable>
      <SyncTag collection="progressPhotos" id={photo.id} />
      <PhotoSharingSwitch photo={photo} />
      <ImageViewer
        path={isViewerOpen ? photo.storagePath : null}
        onClose={() => setIsViewerOpen(false)}
      />
    </Screen>
  );
}

export default function PhotoScreen(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const photo = useRecord('progressPhotos', photoId);
  return photo ? <PhotoDetail photo={photo} /> : <MissingRecordScreen />;
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 280, borderRadius: RADII.card },
});
