import { useEffect, useState } from 'react';
import { inOwnTask } from '../../utils/tasks';

/** `value` as of the previous task, starting from `initial`. Work that depends on it then gets a task of its own. */
export function useNextTask<Value>(value: Value, initial: Value): Value {
  const [later, setLater] = useState(initial);
  useEffect(
    () => (value === later ? undefined : inOwnTask(() => setLater(value))),
    [value, later],
  );
  return later;
}
