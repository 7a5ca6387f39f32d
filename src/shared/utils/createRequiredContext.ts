import { createContext, useContext, type Provider } from 'react';

/** Returns a provider, and a hook that throws outside that provider. */
export function createRequiredContext<Value>(
  providerName: string,
): [Provider<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`This hook must be called inside ${providerName}.`);
    }
    return value;
  }

  return [context.Provider, useRequiredValue];
}
