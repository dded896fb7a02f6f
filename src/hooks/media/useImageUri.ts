import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINUTE_MS } from '@core/common/dates';
import type { ImageVariant } from '@core/media/schemas';

import { useAccount } from '../useAccount';

export function useImageUri(path: string, variant: ImageVariant): UseQueryResult<string> {
  const { media } = useAccount();
  return useQuery({
    queryKey: ['media', path, variant],
    queryFn: () => media.resolveImageUri(path, variant),
    // Shorter than the lifetime of a signed URL.
    gcTime: MINUTE_MS,
  });
}
