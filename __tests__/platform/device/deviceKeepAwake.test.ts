import { createDeviceKeepAwake } from '../../../src/platform/device/deviceKeepAwake';
import { createFakeAppVisibility } from '../fakeAppVisibility';

test.each([true, false])(
  'applies %s again when the app returns to the screen',
  isEnabled => {
    const window = { isKeptAwake: false };
    const appVisibility = createFakeAppVisibility();
    const library = {
      activateKeepAwake: () => (window.isKeptAwake = true),
      deactivateKeepAwake: () => (window.isKeptAwake = false),
    };
    createDeviceKeepAwake(library, appVisibility).setEnabled(isEnabled);
    window.isKeptAwake = !isEnabled;
    appVisibility.setVisible(true);
    expect(window.isKeptAwake).toBe(isEnabled);
  },
);
