import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { ProgressPhoto } from '@core/progress/schemas';

import { IconButton } from '@/components/IconButton';
import { ExpandableImage } from '@/components/media/ExpandableImage';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { NavigationHeader } from '@/components/NavigationHeader';
import { PHOTO_FRAME_STYLE } from '@/components/photos/PhotoFrame';
import { PhotoSharingSwitch } from '@/components/photos/PhotoSharingSwitch';
import { Screen } from '@/components/Screen';
import { SyncTag } from '@/components/sync/SyncTag';
import { usePhotoActions } from '@/hooks/photos/usePhotoActions';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecords';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';
import { formatPhotoLabel } from '@/lib/photos/formatPhoto';

function DeletePhotoButton({ photo }: { photo: ProgressPhoto }): ReactNode {
  const { deletePhoto } = usePhotoActions();
  const [deleteAndClose] = useAction(() => deletePhoto(photo).then(closeScreen));
  return <IconButton icon={Trash} label={t('media.photos.delete')} onPress={deleteAndClose} />;
}

export default function PhotoScreen(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const storedPhoto = useRecord('progressPhotos', photoId);
  const snapshot = useRecordSnapshot('progressPhotos', photoId);
  const photo = storedPhoto ?? snapshot;
  if (!photo) return <MissingRecordScreen />;

  const label = formatPhotoLabel(photo);
  return (
    <Screen
      header={
        <NavigationHeader
          title={label}
          trailing={storedPhoto && <DeletePhotoButton photo={storedPhoto} />}
        />
      }
    >
      <ExpandableImage
        path={photo.storagePath}
        label={label}
        variant="full"
        style={PHOTO_FRAME_STYLE}
      />
      <SyncTag collection="progressPhotos" id={photo.id} />
      <PhotoSharingSwitch photo={photo} />
    </Screen>
  );
}
