import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { HealthDataType } from '@core/devices/providers';

import { t } from '@/i18n';

import { Row } from '../Layout';
import { Tag } from '../Tag';

export function DataTypeTags({ types }: { types: readonly HealthDataType[] }): ReactNode {
  return (
    <Row gap="xs" wrap>
      {types.map((type) => (
        <Tag key={type} icon={Check} label={t(`devices.types.${type}`)} />
      ))}
    </Row>
  );
}
