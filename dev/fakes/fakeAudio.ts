import type { AudioFocus } from '../../src/platform/audio/AudioFocus';
import type {
  AudioPlayer,
  PlaybackResult,
} from '../../src/platform/audio/AudioPlayer';
import type { SpeechSynthesizer } from '../../src/platform/audio/SpeechSynthesizer';
import type { Clock } from '../../src/platform/device/Clock';
import { createEmitter } from './createEmitter';

/** 150 words a minute. */
const SPEECH_MS_PER_WORD = 400;

export interface Playback {
  kind: 'clip' | 'speech';
  /** A clip's file name, or the spoken text. */
  content: string;
  startTimeMs: number;
  /** Null, like `result`, while it is playing. */
  endTimeMs: number | null;
  result: PlaybackResult | null;
}

/** A silent player and synthesiser that take real durations on `clock` and share one log. */
export function createFakeAudio(clock: Clock) {
  const log: Playback[] = [];
  const changes = createEmitter<Playback>();

  function createChannel(kind: Playback['kind']) {
    let settleCurrent: ((result: PlaybackResult) => void) | null = null;
    const stopPlayback = () => settleCurrent?.('stopped');

    function startPlayback(content: string, durationMs: number) {
      stopPlayback();
      const playback: Playback = {
        kind,
        content,
        startTimeMs: clock.getTimeMs(),
        endTimeMs: null,
        result: null,
      };
      return new Promise<PlaybackResult>(resolve => {
        const cancelTimer = clock.setTimeout(
          () => settleCurrent?.('finished'),
          durationMs,
        );
        settleCurrent = result => {
          settleCurrent = null;
          cancelTimer();
          playback.endTimeMs = clock.getTimeMs();
          playback.result = result;
          changes.emit(playback);
          resolve(result);
        };
        log.push(playback);
        changes.emit(playback);
      });
    }

    return { play: startPlayback, stop: stopPlayback };
  }

  const audioPlayer: AudioPlayer = createChannel('clip');
  const speechChannel = createChannel('speech');
  const speechSynthesizer: SpeechSynthesizer = {
    speak: text =>
      speechChannel.play(text, text.split(/\s+/).length * SPEECH_MS_PER_WORD),
    stop: speechChannel.stop,
  };

  return {
    audioPlayer,
    speechSynthesizer,
    log,
    /** Reports each playback when it starts and when it ends. */
    subscribe: changes.subscribe,
  };
}

export type FakeAudio = ReturnType<typeof createFakeAudio>;

interface FakeAudioFocus extends AudioFocus {
  isHeld: boolean;
  requestCount: number;
  /** Starts or ends a phone call, during which requests are refused. */
  setInterrupted(isInterrupted: boolean): void;
}

export function createFakeAudioFocus(): FakeAudioFocus {
  const interruptions = createEmitter<'began' | 'ended'>();
  let isCallActive = false;
  const audioFocus: FakeAudioFocus = {
    isHeld: false,
    requestCount: 0,
    async request() {
      audioFocus.requestCount += 1;
      audioFocus.isHeld = !isCallActive;
      return audioFocus.isHeld;
    },
    release() {
      audioFocus.isHeld = false;
    },
    subscribeToInterruptions: interruptions.subscribe,
    setInterrupted(isInterrupted) {
      isCallActive = isInterrupted;
      interruptions.emit(isInterrupted ? 'began' : 'ended');
    },
  };
  return audioFocus;
}
