import type { VoiceId } from '../../src/shared/voices';
import { runProgram } from './runProgram';

type Synthesizer = (sentence: string, outputPath: string) => void;

function createFliteSynthesizer(voice: string, stretch: number): Synthesizer {
  return (sentence, outputPath) => {
    runProgram('flite', [
      ...['-voice', voice, '--setf', `duration_stretch=${stretch}`],
      ...['-t', sentence, '-o', outputPath],
    ]);
  };
}

// The rates give about 147 words a minute.
const SYNTHESIZERS: Record<VoiceId, Synthesizer> = {
  willow(sentence, outputPath) {
    // Pico clips at full volume.
    runProgram('python3', [
      ...['-m', 'py_nanotts', '--voice', 'en-GB'],
      ...['--speed', '0.72', '--volume', '0.5'],
      ...['--output', outputPath, sentence],
    ]);
  },
  glen: createFliteSynthesizer('awb', 1.35),
  meadow(sentence, outputPath) {
    const setRate = `(set! hts_engine_params (cons '("-r" 0.72) hts_engine_params))`;
    runProgram(
      'text2wave',
      [
        ...['-eval', '(voice_cmu_us_slt_arctic_hts)', '-eval', setRate],
        ...['-o', outputPath],
      ],
      sentence,
    );
  },
  cedar: createFliteSynthesizer('rms', 1.2),
};

/** Synthesises each sentence alone, which keeps the intonation even, and returns the WAV paths. */
export function synthesizeSentences(
  voiceId: VoiceId,
  text: string,
  outputPrefix: string,
): string[] {
  // The synthesisers read ASCII only.
  const sentences = text.replaceAll('’', "'").split(/(?<=\.) /);
  return sentences.map((sentence, index) => {
    const outputPath = `${outputPrefix}_${index}.wav`;
    SYNTHESIZERS[voiceId](sentence, outputPath);
    return outputPath;
  });
}
