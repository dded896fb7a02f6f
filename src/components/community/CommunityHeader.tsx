import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { NavigationHeader } from '../NavigationHeader';
import { OfflineLine } from '../sync/ConnectionStatus';

interface CommunityHeaderProps {
  title?: string;
  trailing?: ReactNode;
}

export function CommunityHeader({
  title = t('common.community'),
  trailing,
}: CommunityHeaderProps): ReactNode {
  return (
    <>
      <NavigationHeader title={title} trailing={trailing} />
      <OfflineLine message={t('community.offline')} />
    </>
  );
}
