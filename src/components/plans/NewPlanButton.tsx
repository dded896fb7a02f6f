import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { createId } from '@/lib/ids';

import { Button } from '../Button';

export function NewPlanButton(): ReactNode {
  return (
    <Button
      icon={Plus}
      label={t('plans.list.create')}
      onPress={() => router.push(`/plans/${createId()}?isNew=true`)}
    />
  );
}
