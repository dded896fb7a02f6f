import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';
import type { ProgressPhoto } from '@core/progress/schemas';

import { usePhotoActions } from '@/hooks/photos/usePhotoActions';
import { useIsOnline, useUser } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { t } from '@/i18n';

import { IconAvatar } from '../Avatar';
import { ListCard } from '../Card';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';

function useDisabledReason(photoId: string): 'noCoach' | 'offline' | 'unsynced' | null {
  const { coachId } = useUser();
  const isOnline = useIsOnline();
  const syncStatus = useSyncStatus('progressPhotos', photoId);
  if (coachId === null) return 'noCoach';
  if (!isOnline) return 'offline';
  return syncStatus === 'synced' ? null : 'unsynced';
}

export function PhotoSharingSwitch({ photo }: { photo: ProgressPhoto }): ReactNode {
  const name = getFirstName(useUser().coachName ?? '');
  const { setSharing } = usePhotoActions();
  const [updateSharing, isUpdating] = useAction((isShared: boolean) =>
    setSharing([photo], isShared),
  );
  const disabledReason = useDisabledReason(photo.id);
  const { sharedWithCoach } = photo;
  const visibility = t(
    sharedWithCoach ? 'media.photos.visibleToCoach' : 'media.photos.visibleToOwner',
  );

  return (
    <>
      <ListCard>
        <SwitchRow
          title={name ? t('media.photos.shareWith', { name }) : t('media.photos.shareWithCoach')}
          subtitle={disabledReason ? undefined : visibility}
          leading={
            <IconAvatar
              icon={sharedWithCoach ? Eye : Lock}
              tone={sharedWithCoach ? 'body' : 'neutral'}
            />
          }
          value={sharedWithCoach}
          disabled={isUpdating || disabledReason !== null}
          onChange={updateSharing}
        />
      </ListCard>
      {disabledReason && (
        <Text variant="caption" color="secondary" align="center">
          {visibility} {t(`media.photos.sharingUnavailable.${disabledReason}`)}
        </Text>
      )}
    </>
  );
}
