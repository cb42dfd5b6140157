import type { Settable } from '../types/device';

export function watched<T>(initial: T): Settable<T> {
  let value = initial;
  const listeners = new Set<(value: T) => void>();

  return {
    current: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    set(next) {
      if (next !== value) {
        value = next;
        listeners.forEach(listener => listener(next));
      }
    },
  };
}
