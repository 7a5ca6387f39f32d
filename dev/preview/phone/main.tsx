import './phone.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import type { PlatformServices } from '../../../src/platform/PlatformServices';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createDevServerClient } from '../../fakes/devServerClient';
import { FakeMapView } from '../../fakes/FakeMapView';
import { createSimulator } from '../simulator/createSimulator';
import { loadDeviceState, saveDeviceState } from '../simulator/deviceState';
import { createTrackedFetch } from '../simulator/trackedFetch';
import { browserDocumentPicker, browserFileExporter } from './browserFiles';
import { connectBrowserSound } from './browserSound';
import { createBrowserStorage } from './browserStorage';
import { createTrackedMapView } from './createTrackedMapView';
import { emulateFontScale } from './emulateFontScale';
import { connectKeyboardEvents, emulateKeyboard } from './emulateKeyboard';
import { getPreviewOptions } from './previewOptions';

const options = getPreviewOptions();
const devServer = createDevServerClient(API_BASE_URL);
const deviceState = await loadDeviceState(
  options.initialDeviceState,
  devServer,
);
const requests = createTrackedFetch();
const fakes = createFakePlatform({
  apiBaseUrl: API_BASE_URL,
  fetch: requests.fetch,
  createWebSocket: url => new WebSocket(url),
  keyValueStorage: createBrowserStorage('app:'),
  secureStorage: createBrowserStorage('keychain:'),
  startTimeMs: deviceState.timeMs,
  issuer: devServer,
});
const simulator = createSimulator(fakes, requests, deviceState);
window.addEventListener('pagehide', () =>
  saveDeviceState(simulator.getState()),
);

connectKeyboardEvents();
if (options.isSoundEnabled) {
  connectBrowserSound(fakes.audio, () => simulator.getState().timeScale);
}
if (options.fontScale !== 1) {
  emulateFontScale(options.fontScale);
}

const MapView = options.isMapDrawn
  ? (await import('../map/PreviewMapView')).PreviewMapView
  : FakeMapView;

const platform: PlatformServices = {
  ...fakes,
  crashReporter: {
    ...fakes.crashReporter,
    captureError: error => reportError(error),
  },
  documentPicker: browserDocumentPicker,
  fileExporter: browserFileExporter,
  locationProvider: simulator.locationProvider,
  MapView: createTrackedMapView(MapView, simulator.setRouteLine),
};

// Text is measured at first layout, so the fonts must be there by then.
await Promise.all([...document.fonts].map(font => font.load()));
// The screens benchmark times a launch from here.
performance.mark('app-start');
createRoot(document.getElementById('root')!).render(
  <App platform={platform} />,
);
window.emulateFontScale = emulateFontScale;
window.emulateKeyboard = emulateKeyboard;
window.simulator = simulator;
