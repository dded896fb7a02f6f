import { countDaysBetween, type IsoDate } from '@core/common/dates';
import type { PhotoPose } from '@core/media/progressPhotos';
import type { ProgressPhoto } from '@core/progress/schemas';

import { t } from '@/i18n';

import { formatDate } from '../formatDate';

export function formatPose(pose: PhotoPose): string {
  return t(`media.photos.poses.${pose}`);
}

/** "Front photo, 7 January" */
export function formatPhotoLabel({ pose, date }: ProgressPhoto): string {
  return t('media.photos.label', { pose: formatPose(pose), date: formatDate(date) });
}

/** "12 weeks apart" for two or more whole weeks, otherwise "10 days apart". */
export function formatPhotoInterval(firstDate: IsoDate, secondDate: IsoDate): string {
  const dayCount = Math.abs(countDaysBetween(firstDate, secondDate));
  return dayCount > 7 && dayCount % 7 === 0
    ? t('media.photos.weeksApart', { count: dayCount / 7 })
    : t('media.photos.daysApart', { count: dayCount });
}
