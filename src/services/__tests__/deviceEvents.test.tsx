import { addNetworkStateListener } from 'expo-network';

import { deviceEvents } from '../deviceEvents';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

describe('the network listener', () => {
  it.each([
    ['skips a repeated state', {}, [true]],
    ['reports a switch to another network', { type: 'CELLULAR' }, [true, true]],
    ['reports a lost connection', { isConnected: false }, [true, false]],
  ])('%s', (_title, changedFields, expectedReports) => {
    const listener = jest.fn();
    deviceEvents.addNetworkListener(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    emitState(WIFI);
    emitState({ ...WIFI, ...changedFields });

    expect(listener.mock.calls.flat()).toEqual(expectedReports);
  });
});
