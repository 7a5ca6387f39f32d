const ABNORMAL_CLOSE_CODE = 1006;

/** The app's end of a WebSocket, with the server's actions as methods. */
export function createFakeSocket(url: string) {
  const socket = {
    url,
    sentMessages: [] as string[],
    isClosed: false,
    onopen: null as (() => void) | null,
    onmessage: null as ((event: { data: string }) => void) | null,
    onclose: null as ((event: { code: number }) => void) | null,
    send: (message: string) => socket.sentMessages.push(message),
    accept: () => socket.onopen?.(),
    deliver: (message: object) =>
      socket.onmessage?.({ data: JSON.stringify(message) }),
    close(code = ABNORMAL_CLOSE_CODE) {
      if (!socket.isClosed) {
        socket.isClosed = true;
        socket.onclose?.({ code });
      }
    },
  };
  return socket;
}

export type FakeSocket = ReturnType<typeof createFakeSocket>;
