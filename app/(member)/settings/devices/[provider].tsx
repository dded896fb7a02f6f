import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PROVIDERS } from '@core/sync/recordFields';

import { SourceDetail } from '@/components/devices/SourceDetail';

export default function SourceScreen(): ReactNode {
  const params = useLocalSearchParams<{ provider: string }>();
  const provider = PROVIDERS.find((candidate) => candidate === params.provider);
  return provider ? <SourceDetail provider={provider} /> : <Redirect href="/settings/devices" />;
}
