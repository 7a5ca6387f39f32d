import type { FakeAudio, Playback } from '../../fakes/fakeAudio';

/** Faster than this, sound is unintelligible and is only logged. */
const MAX_AUDIBLE_TIME_SCALE = 3;

type StopSound = () => void;

function playClip(audioFile: string, rate: number): StopSound {
  const element = new Audio(`/${audioFile}`);
  element.playbackRate = rate;
  element.play().catch((error: unknown) => {
    console.warn(`Could not play ${audioFile}`, error);
  });
  return () => element.pause();
}

function speakText(text: string, rate: number): StopSound {
  // Remote voices would send the route's road names to the browser's vendor.
  const voices = speechSynthesis
    .getVoices()
    .filter(voice => voice.localService);
  const voice =
    voices.find(({ lang }) => lang === 'en-GB') ??
    voices.find(({ lang }) => lang.startsWith('en'));
  if (voice) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    utterance.rate = rate;
    speechSynthesis.speak(utterance);
  }
  return () => speechSynthesis.cancel();
}

/** Makes the fake audio audible. Its timing stays on the simulated clock. */
export function connectBrowserSound(
  audio: FakeAudio,
  getTimeScale: () => number,
) {
  const activeSounds = new WeakMap<Playback, StopSound>();
  // The first call starts loading the voice list.
  speechSynthesis.getVoices();

  audio.subscribe(playback => {
    const timeScale = getTimeScale();
    if (playback.result === 'stopped') {
      activeSounds.get(playback)?.();
    } else if (!playback.result && timeScale <= MAX_AUDIBLE_TIME_SCALE) {
      const startSound = playback.kind === 'clip' ? playClip : speakText;
      activeSounds.set(playback, startSound(playback.content, timeScale || 1));
    }
  });
}
