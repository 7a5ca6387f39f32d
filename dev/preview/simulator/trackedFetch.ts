/** A `fetch` that knows which requests are in flight, so that the clock can wait for them. */
export function createTrackedFetch() {
  const pendingRequests = new Set<Promise<Response>>();
  let authorization: string | null = null;

  async function fetchWholeResponse(request: Request) {
    const response = await fetch(request);
    await response.clone().arrayBuffer();
    return response;
  }

  return {
    async fetch(request: Request) {
      authorization = request.headers.get('Authorization') ?? authorization;
      const pendingRequest = fetchWholeResponse(request);
      pendingRequests.add(pendingRequest);
      try {
        return await pendingRequest;
      } finally {
        pendingRequests.delete(pendingRequest);
      }
    },
    hasPendingRequests: () => pendingRequests.size > 0,
    waitForPendingRequests: () => Promise.allSettled(pendingRequests),
    /** The header that the app last sent. */
    getAuthorization: () => authorization,
  };
}

export type TrackedFetch = ReturnType<typeof createTrackedFetch>;
