import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { connectLiveUpdates } from '../../../src/shared/account/connectLiveUpdates';
import { createFakeServer } from '../../support/fakeServer';

function openLiveUpdates() {
  const server = createFakeServer();
  const platform = createFakePlatform({
    ...server,
    apiBaseUrl: 'https://api.test',
  });
  const listeners = {
    onReady: jest.fn(),
    onChange: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const liveUpdates = connectLiveUpdates({
    platform,
    token: 'secret',
    ...listeners,
  });
  const { sockets } = server;
  return { liveUpdates, sockets, clock: platform.clock, ...listeners };
}

describe('connectLiveUpdates', () => {
  it('sends the token in a message, not in the URL', () => {
    const [socket] = openLiveUpdates().sockets;

    socket.accept();

    expect(socket.url).toBe('wss://api.test/live-updates');
    expect(socket.sentMessages).toEqual(['{"token":"secret"}']);
  });

  it('ignores a resource that this version does not know', () => {
    const { sockets, onChange } = openLiveUpdates();

    sockets[0].deliver({ type: 'changed', resource: 'vehicles' });

    expect(onChange).not.toHaveBeenCalled();
  });

  it('reconnects after the socket drops', async () => {
    const { sockets, clock } = openLiveUpdates();

    sockets[0].close();
    await clock.advance(1000);

    expect(sockets).toHaveLength(2);
  });

  it('backs off while connections keep failing', async () => {
    const { sockets, clock } = openLiveUpdates();

    for (let second = 0; second < 120; second++) {
      sockets.at(-1).close();
      await clock.advance(1000);
    }

    expect(sockets.length).toBeLessThan(11);
  });

  it('reports a revoked token and stays closed', async () => {
    const { sockets, clock, onUnauthorized } = openLiveUpdates();

    sockets[0].close(4401);
    await clock.advance(60_000);

    expect(onUnauthorized).toHaveBeenCalled();
    expect(sockets).toHaveLength(1);
  });

  it('does not reconnect after disconnect', async () => {
    const { liveUpdates, sockets, clock } = openLiveUpdates();

    liveUpdates.disconnect();
    await clock.advance(60_000);

    expect(sockets).toMatchObject([{ isClosed: true }]);
  });
});
