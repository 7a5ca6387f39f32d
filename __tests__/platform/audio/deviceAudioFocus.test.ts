import { createDeviceAudioFocus } from '../../../src/platform/audio/deviceAudioFocus';
import { createFakeNativeEvent } from '../fakeNativeEvent';

test('reports both phases of an interruption', () => {
  const onInterruption = createFakeNativeEvent();
  const phases = [];
  createDeviceAudioFocus({ onInterruption }).subscribeToInterruptions(phase =>
    phases.push(phase),
  );
  onInterruption.emit({ isInterrupted: true });
  onInterruption.emit({ isInterrupted: false });
  expect(phases).toEqual(['began', 'ended']);
});
