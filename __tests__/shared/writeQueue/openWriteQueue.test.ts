import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { ApiError } from '../../../src/shared/api/ApiError';
import { openWriteQueue } from '../../../src/shared/writeQueue/openWriteQueue';

const FIRST_WRITE = { type: 'delete_place', id: 'first' } as const;
const SECOND_WRITE = { type: 'delete_place', id: 'second' } as const;

async function openQueue(deliverWrite, storage = createFakeStorage()) {
  const clock = createFakeClock();
  const queue = await openWriteQueue({
    storage,
    clock,
    deliverWrite,
    reportError: jest.fn(),
  });
  return { queue, clock, storage };
}

const failOffline = () => Promise.reject(new ApiError('network_error'));
const getWrites = entries => entries.map(({ write }) => write);

describe('openWriteQueue', () => {
  it.each([
    ['network_error', null],
    ['timeout', null],
    ['service_unavailable', 503],
    ['rate_limited', 429],
    ['unauthorized', 401],
    ['unknown', 403],
  ])('keeps a write that fails with %s', async (code, statusCode) => {
    const { queue, clock } = await openQueue(() =>
      Promise.reject(new ApiError(code, statusCode)),
    );

    await queue.enqueue(FIRST_WRITE);
    await clock.advance(60_000);

    expect(getWrites(queue.store.getState().pending)).toEqual([FIRST_WRITE]);
  });

  it('retries with the same idempotency key', async () => {
    const deliverWrite = jest.fn().mockImplementationOnce(failOffline);
    const { queue, clock } = await openQueue(deliverWrite);

    await queue.enqueue(FIRST_WRITE);
    await clock.advance(1000);

    const [[firstAttempt], [secondAttempt]] = deliverWrite.mock.calls;
    expect(secondAttempt.idempotencyKey).toBe(firstAttempt.idempotencyKey);
  });

  it('sends no write before the one ahead of it has been accepted', async () => {
    const deliverWrite = jest.fn(failOffline);
    const { queue, clock } = await openQueue(deliverWrite);

    await queue.enqueue(FIRST_WRITE);
    await queue.enqueue(SECOND_WRITE);
    await clock.advance(60_000);

    expect(getWrites(deliverWrite.mock.calls.flat())).not.toContain(
      SECOND_WRITE,
    );
  });

  it('sends no later write during an outage, however long', async () => {
    const deliverWrite = jest.fn(() =>
      Promise.reject(new ApiError('service_unavailable', 503)),
    );
    const { queue, clock } = await openQueue(deliverWrite);

    await queue.enqueue(FIRST_WRITE);
    await queue.enqueue(SECOND_WRITE);
    await clock.advance(600_000);

    expect(getWrites(deliverWrite.mock.calls.flat())).not.toContain(
      SECOND_WRITE,
    );
  });

  it('records a permanent rejection and goes on to the next write', async () => {
    const deliverWrite = jest
      .fn()
      .mockRejectedValueOnce(new ApiError('invalid_request', 422));
    const { queue, clock } = await openQueue(deliverWrite);

    await queue.enqueue(FIRST_WRITE);
    await queue.enqueue(SECOND_WRITE);
    await clock.advance(0);

    expect(queue.store.getState()).toMatchObject({
      pending: [],
      rejected: [{ write: FIRST_WRITE, errorCode: 'invalid_request' }],
    });
  });

  it('rejects a write that cannot be stored, and does not show it', async () => {
    const storage = createFakeStorage();
    storage.setItem = () => Promise.reject(new Error('Disk full'));
    const { queue } = await openQueue(jest.fn(), storage);

    await expect(queue.enqueue(FIRST_WRITE)).rejects.toThrow('Disk full');

    expect(queue.store.getState().pending).toEqual([]);
  });

  it('keeps the valid entries of a partly corrupt queue', async () => {
    const storage = createFakeStorage();
    const pending = [
      { write: 7 },
      { idempotencyKey: 'a', write: SECOND_WRITE },
    ];
    await storage.setItem(
      'writeQueue',
      JSON.stringify({ version: 1, value: { pending, rejected: [] } }),
    );

    const { queue } = await openQueue(failOffline, storage);

    expect(getWrites(queue.store.getState().pending)).toEqual([SECOND_WRITE]);
  });
});

describe.each([
  ['internal_error', 500],
  ['unknown', 413],
])('a write that always fails with %s', (code, statusCode) => {
  const FAILING_WRITE = {
    type: 'rename_place',
    id: FIRST_WRITE.id,
    label: 'Work',
  } as const;

  async function enqueueBehindFailingWrite(laterWrite) {
    const deliverWrite = jest.fn(async ({ write }) => {
      if (write === FAILING_WRITE) {
        throw new ApiError(code, statusCode);
      }
    });
    const { queue, clock } = await openQueue(deliverWrite);
    await queue.enqueue(FAILING_WRITE);
    await queue.enqueue(laterWrite);
    await clock.advance(60_000);
    const getPendingWrites = () => getWrites(queue.store.getState().pending);
    return { clock, deliverWrite, getPendingWrites };
  }

  it('stops blocking writes to other rows', async () => {
    const { getPendingWrites } = await enqueueBehindFailingWrite(SECOND_WRITE);

    expect(getPendingWrites()).toEqual([FAILING_WRITE]);
  });

  it('still blocks later writes to its own row', async () => {
    const { getPendingWrites } = await enqueueBehindFailingWrite(FIRST_WRITE);

    expect(getPendingWrites()).toEqual([FAILING_WRITE, FIRST_WRITE]);
  });

  it('is delivered once the server is fixed', async () => {
    const { clock, deliverWrite, getPendingWrites } =
      await enqueueBehindFailingWrite(SECOND_WRITE);

    deliverWrite.mockResolvedValue();
    await clock.advance(60_000);

    expect(getPendingWrites()).toEqual([]);
  });
});
