import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeCrashReporter } from '../../../dev/fakes/fakeDevice';
import { createDeviceSpeechSynthesizer } from '../../../src/platform/audio/deviceSpeechSynthesizer';
import { createFakeNativeEvent } from '../fakeNativeEvent';

function createSynthesizer(os = 'ios') {
  // `speak` resolves with an id as soon as the text is queued.
  const speech = {
    configure: jest.fn(),
    speak: jest.fn(async text => `id:${text}`),
    stop: jest.fn(async () => {}),
    onFinish: createFakeNativeEvent(),
    onStopped: createFakeNativeEvent(),
    onError: createFakeNativeEvent(),
  };
  const clock = createFakeClock();
  const synthesizer = createDeviceSpeechSynthesizer(
    speech,
    os,
    clock,
    createFakeCrashReporter(),
  );
  return { synthesizer, speech, clock };
}

test.each([
  ['ios', 0.48],
  ['android', 0.95],
])('on %s, speaks en-GB at rate %d without ducking', (os, rate) => {
  const { speech } = createSynthesizer(os);
  expect(speech.configure).toHaveBeenCalledWith(
    expect.objectContaining({ language: 'en-GB', rate, ducking: false }),
  );
});

test.each([
  ['onFinish', 'finished'],
  ['onStopped', 'stopped'],
  ['onError', 'failed'],
])('maps %s to %s, even before the id has arrived', async (event, expected) => {
  const { synthesizer, speech } = createSynthesizer();
  const result = synthesizer.speak('Turn left');
  speech[event].emit({ id: 'id:Turn left' });
  expect(await result).toBe(expected);
});

test('ignores the stop event of the utterance that it replaced', async () => {
  const { synthesizer, speech } = createSynthesizer();
  synthesizer.speak('Turn left');
  const result = synthesizer.speak('Turn right');
  speech.onStopped.emit({ id: 'id:Turn left' });
  speech.onFinish.emit({ id: 'id:Turn right' });
  expect(await result).toBe('finished');
});

test('stops the engine and settles without waiting for an event', async () => {
  const { synthesizer, speech } = createSynthesizer();
  const result = synthesizer.speak('Turn left');
  synthesizer.stop();
  expect(await result).toBe('stopped');
  expect(speech.stop).toHaveBeenCalledTimes(1);
});

test('fails when the engine cannot start', async () => {
  const { synthesizer, speech } = createSynthesizer();
  speech.speak.mockRejectedValue(new Error('Failed to initialize TTS engine'));
  expect(await synthesizer.speak('Turn left')).toBe('failed');
});

test('times out and stops the engine when no event arrives', async () => {
  const { synthesizer, speech, clock } = createSynthesizer();
  const result = synthesizer.speak('Turn left');
  await clock.advance(10_000);
  expect(await result).toBe('failed');
  expect(speech.stop).toHaveBeenCalledTimes(1);
});
