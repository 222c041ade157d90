import { createContext, use } from 'react';

/** Returns a context and a hook that throws, naming `providerName`, when no provider is above the caller. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${providerName} is missing from the component tree`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
