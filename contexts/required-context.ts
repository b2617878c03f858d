import { createContext, use, type Context } from 'react';

/** A context and its hook, which throws outside the provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} is read outside its provider`);
    return value;
  }
  return [context, useValue];
}
