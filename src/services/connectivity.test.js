import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('turns off reachability polling', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'maps isConnected %s to %s, whatever the reachability',
  (isConnected, expected) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({
      isConnected,
      isInternetReachable: false,
    });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
