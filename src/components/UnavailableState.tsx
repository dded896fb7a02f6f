import type { ComponentProps, ReactNode } from 'react';

import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

import { EmptyState } from './EmptyState';

type UnavailableStateProps = Omit<ComponentProps<typeof EmptyState>, 'action'>;

/** Explains why a screen cannot show its item, with a button that closes the screen. */
export function UnavailableState(stateProps: UnavailableStateProps): ReactNode {
  return (
    <EmptyState
      {...stateProps}
      action={{ label: t('common.goBack'), variant: 'secondary', onPress: closeScreen }}
    />
  );
}
