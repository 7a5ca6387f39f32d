import type { NetworkMonitor } from '../../src/platform/network/NetworkMonitor';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createEmitter } from './createEmitter';

export type Transport = Pick<PlatformServices, 'fetch' | 'createWebSocket'>;

interface FakeNetwork extends NetworkMonitor, Transport {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

const ABNORMAL_CLOSE_CODE = 1006;

/** A socket that never connects. Closing it calls `onclose` once. */
export function createUnconnectedWebSocket(): WebSocket {
  let isClosed = false;
  const socket = {
    onclose: null as ((event: { code: number }) => void) | null,
    close() {
      if (!isClosed) {
        isClosed = true;
        socket.onclose?.({ code: ABNORMAL_CLOSE_CODE });
      }
    },
  };
  return socket as unknown as WebSocket;
}

/** Wraps `transport` in a switch: offline, requests reject and sockets close. */
export function createFakeNetwork(transport: Transport): FakeNetwork {
  const changes = createEmitter<boolean>();
  const sockets = new Set<WebSocket>();
  let isOnline = true;

  function assertOnline() {
    if (!isOnline) {
      throw new TypeError('Network request failed');
    }
  }

  return {
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      if (!isOnline) {
        sockets.forEach(socket => socket.close());
        sockets.clear();
      }
      changes.emit(isOnline);
    },
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    async fetch(request) {
      assertOnline();
      const response = await transport.fetch(request);
      // A reply that arrives after the connection dropped is lost.
      assertOnline();
      return response;
    },
    createWebSocket(url) {
      if (isOnline) {
        const socket = transport.createWebSocket(url);
        sockets.add(socket);
        return socket;
      }
      const socket = createUnconnectedWebSocket();
      // Deferred, so that the caller can attach its listeners first.
      Promise.resolve().then(() => socket.close());
      return socket;
    },
  };
}
