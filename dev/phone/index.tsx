// The phone's real adapters, except for a simulated location and the fake store.
import '../../src/platform/polyfills';
import { Alert, AppRegistry, DevSettings } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createDevicePlatform } from '../../src/platform/createDevicePlatform';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createDevServerClient } from '../fakes/devServerClient';
import { createFakeBilling, STORE_OUTCOMES } from '../fakes/fakeBilling';
import { createTrackedMapView } from '../preview/phone/createTrackedMapView';
import { createRouteSimulator } from './routeSimulator';

const SPEEDS_MPH = [0, 30, 70];
const DEVIATION_M = 60;

const device = createDevicePlatform();
const devServer = createDevServerClient(device.apiBaseUrl);
const billing = createFakeBilling(devServer);
const simulator = createRouteSimulator(device.clock, device.locationProvider);

const platform: PlatformServices = {
  ...device,
  billing,
  locationProvider: simulator.locationProvider,
  MapView: createTrackedMapView(device.MapView, simulator.setRouteLine),
};

function showError(error: unknown): void {
  Alert.alert('The dev server request failed', String(error));
}

async function loadStartPoints(): Promise<void> {
  const startPoints = await devServer.getStartPoints();
  for (const point of startPoints) {
    DevSettings.addMenuItem(`Park at ${point.name}`, () =>
      simulator.parkAt(point),
    );
  }
  if (startPoints[0]) {
    simulator.parkAt(startPoints[0]);
  }
}

DevSettings.addMenuItem('Show the sign-in code', () =>
  devServer.getSignInCode().then(code => Alert.alert(code), showError),
);
for (const speedMph of SPEEDS_MPH) {
  DevSettings.addMenuItem(`Drive at ${speedMph} mph`, () =>
    simulator.setSpeedMph(speedMph),
  );
}
DevSettings.addMenuItem('Leave the route', () =>
  simulator.deviate(DEVIATION_M),
);
for (const outcome of STORE_OUTCOMES) {
  DevSettings.addMenuItem(`Store: ${outcome}`, () => {
    billing.outcome = outcome;
  });
}
loadStartPoints().catch(showError);

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
