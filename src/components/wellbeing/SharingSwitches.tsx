import type { ReactNode } from 'react';

import type { DataCategory } from '@core/wellbeing/dataCategories';

import { usePhotoActions } from '@/hooks/photos/usePhotoActions';
import { useAccount, useIsOnline, useUser } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useRecords } from '@/hooks/useRecords';
import { useHistoryProgress } from '@/hooks/useSyncStatus';
import { t } from '@/i18n';
import { isEntryOf } from '@/lib/sync/outboxEntries';

import { ListRow } from '../ListRow';
import { SharingTag } from '../photos/SharingTag';
import { SwitchRow } from '../SwitchRow';
import { DataCategoryIcon } from './DataCategoryIcon';

interface SharingSwitchProps {
  category: DataCategory;
  subtitle: string;
  isShared: boolean;
  isAvailable: boolean;
  /** Sends the change to the server. The switch moves only once the server has accepted it. */
  onChange: (isShared: boolean) => Promise<unknown>;
}

function SharingSwitch({
  category,
  subtitle,
  isShared,
  isAvailable,
  onChange,
}: SharingSwitchProps): ReactNode {
  const { coachId } = useUser();
  const isOnline = useIsOnline();
  const [updateSharing, isUpdating] = useAction(onChange);
  const rowProps = {
    leading: <DataCategoryIcon category={category} />,
    title: t(`wellbeing.coachAccess.categories.${category}`),
    subtitle,
  };
  // A disabled switch is dimmed, and the sharing state must stay legible.
  if (!isAvailable || !isOnline || coachId === null) {
    return (
      <ListRow
        {...rowProps}
        titleVariant="bodyMedium"
        accessory={<SharingTag isShared={isShared} />}
      />
    );
  }
  return (
    <SwitchRow {...rowProps} value={isShared} disabled={isUpdating} onChange={updateSharing} />
  );
}

/** On while any photo is shared, so that one tap makes all of them private. */
export function AllPhotosSwitch({ category }: { category: DataCategory }): ReactNode {
  const { records } = useAccount();
  const photos = useRecords('progressPhotos');
  // Older photos are missing from `photos` while the history downloads.
  const hasHistory = useHistoryProgress() === null;
  const { setSharing } = usePhotoActions();
  const confirmAction = useConfirm();
  const photoCount = photos.length;
  const sharedCount = photos.filter((photo) => photo.sharedWithCoach).length;

  function isPhotoSynced({ id }: { id: string }): boolean {
    return !records
      .getOutbox()
      .some((entry) => isEntryOf(entry, { collection: 'progressPhotos', id }));
  }

  async function sharePhotos(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('wellbeing.coachAccess.sharePhotos.title', { count: photoCount }),
      message: t('wellbeing.coachAccess.sharePhotos.message'),
      confirmLabel: t('wellbeing.coachAccess.sharePhotos.confirm'),
    });
    if (isConfirmed) await setSharing(photos.filter(isPhotoSynced), true);
  }

  return (
    <SharingSwitch
      category={category}
      subtitle={
        photoCount === 0
          ? t('wellbeing.coachAccess.noPhotos')
          : t('wellbeing.coachAccess.sharedPhotoCount', { sharedCount, photoCount })
      }
      isShared={sharedCount > 0}
      isAvailable={photoCount > 0 && hasHistory}
      onChange={(isShared) => (isShared ? sharePhotos() : setSharing(photos, false))}
    />
  );
}

export function CycleSharingSwitch({ category }: { category: DataCategory }): ReactNode {
  const { profile } = useAccount();
  const { isCycleLogEnabled, isCycleSharedWithCoach: isShared } = useUser();
  const isAvailable = isCycleLogEnabled || isShared;
  const statusKey = isShared ? 'wellbeing.cycle.shared' : 'wellbeing.cycle.private';
  return (
    <SharingSwitch
      category={category}
      subtitle={t(isAvailable ? statusKey : 'wellbeing.coachAccess.cycleOff')}
      isShared={isShared}
      isAvailable={isAvailable}
      onChange={(isCycleSharedWithCoach) => profile.sendUpdate({ isCycleSharedWithCoach })}
    />
  );
}
