import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Button } from '../Button';
import { Row } from '../Layout';

export function LogButtons(): ReactNode {
  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        icon={Utensils}
        label={t('common.logFood')}
        onPress={() => router.push('/add-food')}
      />
      <Button
        fill
        variant="secondary"
        icon={Weight}
        label={t('common.weighIn')}
        onPress={() => router.push('/log-weight')}
      />
    </Row>
  );
}
