import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Tag } from '../Tag';

export function SharingTag({ isShared }: { isShared: boolean }): ReactNode {
  return isShared ? (
    <Tag icon={Eye} tone="body" label={t('media.photos.shared')} />
  ) : (
    <Tag icon={Lock} label={t('media.photos.private')} />
  );
}
