import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/KeyValueStorage';
import { parseJson } from '../utils/parseJson';

export interface StoredValue<Value> {
  /** Resolves to null if the value is absent, corrupt or of another version. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** Stores one value under `key` as the JSON `{version, value}`. */
export function createStoredValue<Value>(
  storage: Omit<KeyValueStorage, 'getAllKeys'>,
  key: string,
  version: number,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const envelopeSchema = z.object({
    version: z.literal(version),
    value: schema,
  });
  return {
    async read() {
      const text = await storage.getItem(key);
      const envelope = text === null ? null : parseJson(text, envelopeSchema);
      return envelope ? envelope.value : null;
    },
    write: value => storage.setItem(key, JSON.stringify({ version, value })),
    remove: () => storage.removeItem(key),
  };
}
