import type { ReactNode } from 'react';

import type { LinkState } from '@/hooks/devices/useDeviceLink';
import { t } from '@/i18n';
import { formatSourceName } from '@/lib/formatSource';

import { Button, type ButtonProps } from '../Button';

/** Reads Reconnect for an expired link. */
export function ConnectButton({
  link,
  ...buttonProps
}: Omit<ButtonProps, 'label'> & { link: LinkState }): ReactNode {
  const action = link.status === 'expired' ? 'reconnect' : 'connect';
  return (
    <Button
      label={t(`devices.link.${action}`)}
      aria-label={t(`devices.link.${action}Source`, { source: formatSourceName(link.provider) })}
      {...buttonProps}
    />
  );
}
