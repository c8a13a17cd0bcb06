import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../src/platform/network-monitor.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('notifies a subscriber only when the connection state changes', () => {
  const states = [];
  createNetworkMonitor().subscribe(isOnline => states.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (const isConnected of [null, true, false, false, true])
    emitState({ isConnected });

  expect(states).toEqual([false, true]);
});

test('turns off the reachability ping', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
