import type { ReactNode } from 'react';

import type { TextColor } from '@/theme';

import { Icon, type LucideIcon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';

export function SettingsRow({
  icon,
  color = 'secondary',
  ...rowProps
}: ListRowProps & { icon: LucideIcon; color?: TextColor }): ReactNode {
  return (
    <ListRow titleVariant="bodyMedium" leading={<Icon icon={icon} color={color} />} {...rowProps} />
  );
}
