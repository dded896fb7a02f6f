import { probeWhileOffline } from '../api/probeWhileOffline';
import type { AccountContext } from './AccountContext';

/** Reacts to the server's signals and the device's events. Returns a function that unsubscribes. */
export function subscribeToSignals(
  context: AccountContext,
  refreshAccount: () => Promise<void>,
): () => void {
  const { connection, profile, queryClient, reportError, services, socket, sync, userId } = context;
  // Invalidation alone lets a first fetch in flight finish with data from before the signal.
  const invalidateQueries = (...queryKey: string[]): void =>
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));

  // Signals sent while the socket was down are lost, so each connection starts with a refresh.
  socket.on('connect', refreshAccount);
  socket.on('account:changed', () => profile.fetchUser().catch(reportError));
  socket.on('resource:changed', ({ resource }) => invalidateQueries(resource));
  socket.on('records:changed', ({ memberId }) => {
    if (memberId === userId) return void sync.synchronize();
    invalidateQueries('members', memberId);
    invalidateQueries('clients');
  });

  const subscriptions = [
    services.deviceEvents.addForegroundListener(refreshAccount),
    services.deviceEvents.addNetworkListener((isConnected) => {
      if (isConnected) void refreshAccount();
      else connection.setState({ isOnline: false });
    }),
  ];

  const stopProbes = probeWhileOffline(connection, () => {
    if (socket.connected) profile.fetchUser().catch(reportError);
  });

  return () => {
    stopProbes();
    socket.removeAllListeners();
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
