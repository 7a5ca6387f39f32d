import { useEffect, useState } from 'react';

/** The last result of `readValue`, which must be stable. A rejection keeps the previous one. */
export function usePolledValue<Value>(
  readValue: () => Value | Promise<Value>,
  intervalMs: number,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    async function pollValue() {
      const [result] = await Promise.allSettled([readValue()]);
      if (result.status === 'fulfilled') {
        setValue(result.value);
      }
    }
    pollValue();
    const timer = setInterval(pollValue, intervalMs);
    return () => clearInterval(timer);
  }, [readValue, intervalMs]);
  return value;
}
