import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createDeviceAudioPlayer } from '../../../src/platform/audio/deviceAudioPlayer';

function createPlayer(os = 'android') {
  const sounds = [];
  // As in react-native-sound: `release` is ignored before loading, and never fires `onEnd`.
  class FakeSound {
    static MAIN_BUNDLE = '/app';
    state = 'loading';
    constructor(fileName, basePath, onLoad) {
      this.path = basePath ? `${basePath}/${fileName}` : fileName;
      this.onLoad = onLoad;
      sounds.push(this);
    }
    load(error = null) {
      this.state = error ? 'failed' : 'loaded';
      this.onLoad(error);
    }
    play(onEnd) {
      this.state = 'playing';
      this.end = onEnd;
    }
    release() {
      this.state = this.state === 'loading' ? 'loading' : 'released';
    }
  }
  const clock = createFakeClock();
  return {
    player: createDeviceAudioPlayer(FakeSound, os, clock),
    sounds,
    clock,
  };
}

test.each([
  ['ios', '/app/raw/clip.mp3'],
  ['android', 'clip.mp3'],
])('on %s, loads the clip from %s', (os, expectedPath) => {
  const { player, sounds } = createPlayer(os);
  player.play('clip.mp3', 4000);
  expect(sounds[0].path).toBe(expectedPath);
});

test('releases a clip that has finished', async () => {
  const { player, sounds } = createPlayer();
  const result = player.play('clip.mp3', 4000);
  sounds[0].load();
  sounds[0].end(true);
  expect(await result).toBe('finished');
  expect(sounds[0].state).toBe('released');
});

test('settles on stop although the library fires no callback', async () => {
  const { player, sounds } = createPlayer();
  const result = player.play('clip.mp3', 4000);
  sounds[0].load();
  player.stop();
  expect(await result).toBe('stopped');
  expect(sounds[0].state).toBe('released');
});

test('never plays a clip that was stopped while loading', () => {
  const { player, sounds } = createPlayer();
  player.play('clip.mp3', 4000);
  player.stop();
  sounds[0].load();
  expect(sounds[0].state).toBe('released');
});

test('stops the current clip when another starts', async () => {
  const { player } = createPlayer();
  const firstResult = player.play('first.mp3', 4000);
  player.play('second.mp3', 4000);
  expect(await firstResult).toBe('stopped');
});

test('ignores a late callback from an earlier clip', () => {
  const { player, sounds } = createPlayer();
  player.play('first.mp3', 4000);
  sounds[0].load();
  player.play('second.mp3', 4000);
  sounds[1].load();
  sounds[0].end(true);
  expect(sounds[1].state).toBe('playing');
});

test('fails when the clip is missing', async () => {
  const { player, sounds } = createPlayer();
  const result = player.play('missing.mp3', 4000);
  sounds[0].load({ message: 'resource not found' });
  expect(await result).toBe('failed');
});

test('times out when the end of the clip is never reported', async () => {
  const { player, sounds, clock } = createPlayer();
  const result = player.play('clip.mp3', 4000);
  sounds[0].load();
  await clock.advance(7000);
  expect(await result).toBe('failed');
  expect(sounds[0].state).toBe('released');
});
