import { useSyncExternalStore } from 'react';

/** A value that both plain code and components can follow. */
export function observable<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<(value: Value, previous: Value) => void>();
  return {
    get: () => value,
    set(next: Value) {
      if (Object.is(next, value)) return;
      const previous = value;
      value = next;
      for (const listener of [...listeners]) listener(next, previous);
    },
    subscribe(listener: (value: Value, previous: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function useObserved<Value>(source: ReturnType<typeof observable<Value>>): Value {
  return useSyncExternalStore(source.subscribe, source.get);
}
