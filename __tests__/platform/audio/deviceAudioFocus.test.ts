import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createDeviceAudioFocus } from '../../../src/platform/audio/deviceAudioFocus';
import { createFakeNativeEvent } from '../fakeNativeEvent';

function createAudioFocus() {
  const nativeModule = {
    requestFocus: jest.fn(async () => true),
    abandonFocus: jest.fn(async () => true),
    onInterruption: createFakeNativeEvent(),
  };
  const clock = createFakeClock();
  const audioFocus = createDeviceAudioFocus(nativeModule, clock);
  return { audioFocus, nativeModule, clock };
}

test('reports both phases of an interruption', () => {
  const { audioFocus, nativeModule } = createAudioFocus();
  const phases = [];
  audioFocus.subscribeToInterruptions(phase => phases.push(phase));
  nativeModule.onInterruption.emit({ isInterrupted: true });
  nativeModule.onInterruption.emit({ isInterrupted: false });
  expect(phases).toEqual(['began', 'ended']);
});

test('retries a refused release until it succeeds', async () => {
  const { audioFocus, nativeModule, clock } = createAudioFocus();
  nativeModule.abandonFocus.mockResolvedValueOnce(false);
  audioFocus.release();
  await clock.advance(10_000);
  expect(nativeModule.abandonFocus).toHaveBeenCalledTimes(2);
});

test('stops retrying a release that is always refused', async () => {
  const { audioFocus, nativeModule, clock } = createAudioFocus();
  nativeModule.abandonFocus.mockResolvedValue(false);
  audioFocus.release();
  await clock.advance(10_000);
  expect(nativeModule.abandonFocus).toHaveBeenCalledTimes(5);
});

test('does not retry a release after the focus is requested again', async () => {
  const { audioFocus, nativeModule, clock } = createAudioFocus();
  nativeModule.abandonFocus.mockResolvedValue(false);
  audioFocus.release();
  audioFocus.request();
  await clock.advance(10_000);
  expect(nativeModule.abandonFocus).toHaveBeenCalledTimes(1);
});
