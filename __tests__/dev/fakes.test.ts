import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { MONTHLY_PACKAGE } from '../../dev/fakes/fakeBilling';
import { createFakeClock } from '../../dev/fakes/fakeClock';

describe('fake clock', () => {
  it('runs timers in order, each at its due time', async () => {
    const clock = createFakeClock(0);
    const firedTimesMs = [];
    const recordTime = () => firedTimesMs.push(clock.getTimeMs());
    clock.setTimeout(recordTime, 300);
    clock.setTimeout(recordTime, 100);
    clock.setTimeout(recordTime, 1001);

    await clock.advance(1000);

    expect(firedTimesMs).toEqual([100, 300]);
  });

  it('does not run a cancelled timer', async () => {
    const clock = createFakeClock();
    const callback = jest.fn();
    const cancelTimer = clock.setTimeout(callback, 100);

    cancelTimer();
    await clock.advance(1000);

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('fake audio', () => {
  it('starts a chained clip when the previous one has lasted its duration', async () => {
    const { audio, audioPlayer, clock } = createFakePlatform({
      startTimeMs: 0,
    });
    audioPlayer
      .play('first.mp3', 2000)
      .then(() => audioPlayer.play('second.mp3', 3000));

    await clock.advance(10_000);

    expect(audio.log).toMatchObject([
      { startTimeMs: 0, endTimeMs: 2000, result: 'finished' },
      { startTimeMs: 2000, endTimeMs: 5000, result: 'finished' },
    ]);
  });

  it('stops a clip when another starts', async () => {
    const { audioPlayer } = createFakePlatform();
    const firstPlayback = audioPlayer.play('first.mp3', 2000);

    audioPlayer.play('second.mp3', 2000);

    expect(await firstPlayback).toBe('stopped');
  });
});

describe('fake network', () => {
  it('loses a reply that arrives after going offline', async () => {
    const platform = createFakePlatform({ fetch: async () => new Response() });
    const response = platform.fetch(new Request(platform.apiBaseUrl));

    platform.networkMonitor.setOnline(false);

    await expect(response).rejects.toThrow('Network request failed');
  });

  it('closes sockets on going offline', () => {
    const platform = createFakePlatform();
    const socket = platform.createWebSocket('ws://api.test');
    socket.onclose = jest.fn();

    platform.networkMonitor.setOnline(false);

    expect(socket.onclose).toHaveBeenCalledTimes(1);
  });
});

describe('fake store', () => {
  it('reports a pending purchase once it is approved', async () => {
    const { billing } = createFakePlatform();
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);
    billing.outcome = 'pending';
    await billing.purchase(MONTHLY_PACKAGE.id, 'account-id');

    await billing.approvePendingPurchase();

    expect(listener.mock.calls).toEqual([[await billing.getEntitlement()]]);
  });
});
