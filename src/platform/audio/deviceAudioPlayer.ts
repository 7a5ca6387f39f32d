import type { PlatformOSType } from 'react-native';
import type Sound from 'react-native-sound';
import type { Clock } from '../device/Clock';
import type { AudioPlayer } from './AudioPlayer';
import { createExclusivePlayback } from './exclusivePlayback';

/** Covers loading and Bluetooth latency. A clip that iOS pauses never reports its end. */
const TIMEOUT_MARGIN_MS = 3000;

export function createDeviceAudioPlayer(
  SoundClass: typeof Sound,
  os: PlatformOSType,
  clock: Clock,
): AudioPlayer {
  const playback = createExclusivePlayback(clock);
  // Xcode copies assets/voices/raw as a directory. Android resolves a bare name in res/raw.
  const directory = os === 'ios' ? `${SoundClass.MAIN_BUNDLE}/raw` : '';

  return {
    play: (audioFile, durationMs) =>
      playback.run(durationMs + TIMEOUT_MARGIN_MS, finishPlayback => {
        let isSettled = false;
        const sound = new SoundClass(audioFile, directory, error => {
          if (error) {
            finishPlayback('failed');
          } else if (isSettled) {
            // `release` does nothing until the clip has loaded.
            sound.release();
          } else {
            sound.play(isSuccess =>
              finishPlayback(isSuccess ? 'finished' : 'failed'),
            );
          }
        });
        return () => {
          isSettled = true;
          // Also stops playback. iOS replays an unreleased clip after an audio route change.
          sound.release();
        };
      }),
    stop: playback.stop,
  };
}
