import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { HealthDataType } from '@core/devices/providers';

import { t } from '@/i18n';

import { Row } from '../Layout';
import { Tag } from '../Tag';

interface DataTypeTagsProps {
  types: readonly HealthDataType[];
  areGranted?: boolean;
}

export function DataTypeTags({ types, areGranted }: DataTypeTagsProps): ReactNode {
  return (
    <Row gap="xs" wrap>
      {types.map((type) => (
        <Tag key={type} icon={areGranted ? Check : undefined} label={t(`devices.types.${type}`)} />
      ))}
    </Row>
  );
}
