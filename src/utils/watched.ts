import type { Watched } from '../types/device';

export interface Settable<T> extends Watched<T> {
  set(value: T): void;
}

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
