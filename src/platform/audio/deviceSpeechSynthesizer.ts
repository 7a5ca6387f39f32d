import type Speech from '@mhpdev/react-native-speech';
import type { PlatformOSType } from 'react-native';
import type { CrashReporter } from '../crashReporting/CrashReporter';
import type { Clock } from '../device/Clock';
import type { PlaybackResult } from './AudioPlayer';
import { createExclusivePlayback } from './exclusivePlayback';
import type { SpeechSynthesizer } from './SpeechSynthesizer';

const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 120;

export function createDeviceSpeechSynthesizer(
  speech: typeof Speech,
  os: PlatformOSType,
  clock: Clock,
  crashReporter: CrashReporter,
): SpeechSynthesizer {
  const playback = createExclusivePlayback(clock);

  speech.configure({
    language: 'en-GB',
    // Normal speed is 0.5 on iOS and 1 on Android. The library defaults both to 0.5.
    rate: os === 'ios' ? 0.48 : 0.95,
    // `AudioFocus` owns the audio session. These values make the library leave it alone.
    ducking: false,
    silentMode: 'obey',
  });

  function speakText(text: string): Promise<PlaybackResult> {
    const timeoutMs = BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS;
    return playback.run(timeoutMs, finishPlayback => {
      const utteranceId = speech
        .speak(text)
        .catch(() => finishPlayback('failed'));
      // An event can belong to an earlier utterance, or arrive before the id does.
      const createListener =
        (result: PlaybackResult) => async (event: { id: string }) => {
          if (event.id === (await utteranceId)) {
            finishPlayback(result);
          }
        };
      const subscriptions = [
        speech.onFinish(createListener('finished')),
        speech.onStopped(createListener('stopped')),
        speech.onError(createListener('failed')),
      ];
      return result => {
        subscriptions.forEach(subscription => subscription.remove());
        if (result !== 'finished') {
          speech.stop().catch(crashReporter.captureError);
        }
      };
    });
  }

  return { speak: speakText, stop: playback.stop };
}
