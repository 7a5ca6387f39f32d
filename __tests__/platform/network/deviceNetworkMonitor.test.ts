import { createDeviceNetworkMonitor } from '../../../src/platform/network/deviceNetworkMonitor';

test("polls the app's own server with a method that it accepts", () => {
  const configure = jest.fn();
  createDeviceNetworkMonitor({ configure }, 'https://api.test');
  expect(configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.test/health',
    reachabilityMethod: 'GET',
  });
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps %j to %s', (state, expected) => {
  const netInfo = {
    configure: jest.fn(),
    addEventListener: callback => callback(state),
  };
  const listener = jest.fn();
  createDeviceNetworkMonitor(netInfo, 'https://api.test').subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});
