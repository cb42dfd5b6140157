import { useEffect, useState } from 'react';

/** `value` as of the previous task, starting from `initial`. Work that depends on it then gets a task of its own. */
export function useNextTask<Value>(value: Value, initial: Value): Value {
  const [later, setLater] = useState(initial);
  useEffect(() => {
    const timer =
      value === later ? undefined : setTimeout(() => setLater(value));
    return () => clearTimeout(timer);
  }, [value, later]);
  return later;
}
