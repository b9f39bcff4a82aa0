import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivity } from './connectivity';

it('follows the connection without a reachability probe, and assumes online when it is unknown', () => {
  const connectivity = createConnectivity();
  const reports: boolean[] = [];
  connectivity.onChange((isOnline) => reports.push(isOnline));
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];
  for (const isConnected of [true, null, false])
    emitState({ isConnected, isInternetReachable: false } as never);

  expect(reports).toEqual([true, true, false]);
  expect(connectivity.isOnline()).toBe(false);
  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun?.()).toBe(false);
});

it('asks for the connection again on foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  createConnectivity();
  addEventListener.mock.lastCall?.[1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
