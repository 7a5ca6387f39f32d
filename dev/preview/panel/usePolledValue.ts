import { useEffect, useState } from 'react';

/** The last result of `readValue`, which must be stable. A rejection keeps the previous one. */
export function usePolledValue<Value>(
  readValue: () => Value | Promise<Value>,
  intervalMs: number,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    async function poll() {
      const [result] = await Promise.allSettled([readValue()]);
      if (result.status === 'fulfilled') {
        setValue(result.value);
      }
    }
    poll();
    const timer = setInterval(poll, intervalMs);
    return () => clearInterval(timer);
  }, [readValue, intervalMs]);
  return value;
}
