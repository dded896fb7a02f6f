import { router, useNavigation } from 'expo-router';

const CLIENT_ROUTE_NAME = 'clients/[memberId]/index';

/** Returns a function that goes back to the client's screen if it is in the stack, or pushes it. */
export function useOpenClient(memberId: string): () => void {
  const navigation = useNavigation();

  function isClientRoute({ name, params = {} }: { name: string; params?: object }): boolean {
    return name === CLIENT_ROUTE_NAME && 'memberId' in params && params.memberId === memberId;
  }

  return () => {
    if (navigation.getState()?.routes.some(isClientRoute)) router.dismissTo(`/clients/${memberId}`);
    else router.push(`/clients/${memberId}`);
  };
}
