import type { Point } from '../../../src/shared/api/types';
import { PROMPT_CLIPS, type PromptCategory } from '../../../src/shared/voices';
import type { FakeAudio, Playback } from '../../fakes/fakeAudio';
import type { SimulatedCar } from './simulatedCar';

export interface AudioLogEntry extends Playback {
  /** A clip's category. Everything that the synthesiser speaks is a `direction`. */
  category: PromptCategory | 'direction';
  text: string;
  /** Where the car was when playback started. */
  point: Point | null;
  /** How far the car then was along its current route. */
  routeDistanceM: number;
}

/** Returns a function that lists everything played so far, oldest first. */
export function recordAudioLog(audio: FakeAudio, car: SimulatedCar) {
  const details = new Map<Playback, Omit<AudioLogEntry, keyof Playback>>();

  audio.subscribe(playback => {
    if (playback.result === null) {
      const clip = PROMPT_CLIPS.find(
        ({ audio_file }) => audio_file === playback.content,
      );
      details.set(playback, {
        category: clip?.category ?? 'direction',
        text: clip?.text ?? playback.content,
        point: car.getPoint(),
        routeDistanceM: car.getPathDistanceM(),
      });
    }
  });

  return (): AudioLogEntry[] =>
    [...details].map(([playback, detail]) => ({ ...playback, ...detail }));
}
