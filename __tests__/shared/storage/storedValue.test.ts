import { z } from 'zod';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createStoredValue } from '../../../src/shared/storage/storedValue';

describe('createStoredValue', () => {
  it('reads back what it wrote', async () => {
    const value = createStoredValue(createFakeStorage(), 'key', 2, z.number());

    await value.write(0);

    expect(await value.read()).toBe(0);
  });

  it.each([
    ['truncated JSON', '{"version":2,"val'],
    ['another version', '{"version":1,"value":7}'],
    ['a value of another shape', '{"version":2,"value":"seven"}'],
  ])('reads %s as absent', async (_description, text) => {
    const storage = createFakeStorage();
    await storage.setItem('key', text);

    const value = createStoredValue(storage, 'key', 2, z.number());

    expect(await value.read()).toBeNull();
  });
});
