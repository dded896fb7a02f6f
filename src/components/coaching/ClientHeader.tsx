import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';

import { useClient } from '@/hooks/coaching/useClients';
import { joinDetails } from '@/lib/joinDetails';

import { NavigationHeader } from '../NavigationHeader';
import { ConnectionStatus } from '../sync/ConnectionStatus';

/** The header of a screen below client detail, which names the client beside `title`. */
export function ClientHeader({ memberId, title }: { memberId: string; title: string }): ReactNode {
  const { data: client } = useClient(memberId);
  return (
    <>
      <NavigationHeader title={joinDetails(title, client && getFirstName(client.name))} />
      <ConnectionStatus />
    </>
  );
}
