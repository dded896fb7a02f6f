import { useUser } from '../useAccount';

export function useIsWeightHidden(): boolean {
  const { role, isWeightHidden } = useUser();
  return role === 'member' && isWeightHidden;
}
