import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

import { EmptyState } from '../EmptyState';

export function UnavailableState({ subject }: { subject: 'group' | 'post' }): ReactNode {
  return (
    <EmptyState
      icon={EyeOff}
      tone="neutral"
      title={t(`community.${subject}.unavailableTitle`)}
      message={t(`community.${subject}.unavailableMessage`)}
      action={{ label: t('common.close'), variant: 'secondary', onPress: closeScreen }}
    />
  );
}
