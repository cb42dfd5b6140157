import { useEffect, useRef, useState } from 'react';

/** A list that takes a touch over for scrolling may never report its end. */
const LONGEST_TOUCH_MS = 5000;
/** A press is delivered just after its touch ends. */
const AFTER_TOUCH_MS = 150;

/**
 * Holds back changes to `value` while a finger is down, so that a tap lands on the row it was aimed at.
 * `touch` goes on a view around the rows.
 */
export function useSteady<Value>(value: Value) {
  const [held, setHeld] = useState<{ value: Value }>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function releaseIn(ms: number) {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(undefined), ms);
  }

  return {
    steady: held ? held.value : value,
    touch: {
      onTouchStart() {
        setHeld(held ?? { value });
        releaseIn(LONGEST_TOUCH_MS);
      },
      onTouchEnd: () => releaseIn(AFTER_TOUCH_MS),
      onTouchCancel: () => releaseIn(AFTER_TOUCH_MS),
    },
  };
}
