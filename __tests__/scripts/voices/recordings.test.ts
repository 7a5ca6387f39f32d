import { matchRecordings } from '../../../scripts/voices/recordings';

test('matches a recording whatever its case and separators', () => {
  const recordings = matchRecordings(
    ['junction_left_1'],
    ['Junction Left-1.WAV', 'junction_left_1.txt'],
  );

  expect(recordings.get('junction_left_1')).toBe('Junction Left-1.WAV');
});

test('names every clip that has no recording', () => {
  expect(() =>
    matchRecordings(['start_1', 'start_2', 'start_3'], ['start_2.wav']),
  ).toThrow('start_1 has no recording.\nstart_3 has no recording.');
});

test('refuses two recordings of one clip', () => {
  expect(() =>
    matchRecordings(['start_1'], ['start_1.wav', 'start_1.flac']),
  ).toThrow('start_1 has two recordings: start_1.wav and start_1.flac.');
});
