import { useNavigation } from 'expo-router';

import { closeScreen } from '@/lib/navigation';

/** Returns a function that closes the calling screen, unless the user left it during a request. */
export function useCloseOwnScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) closeScreen();
  };
}
