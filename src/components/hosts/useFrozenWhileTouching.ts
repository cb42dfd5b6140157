import { useEffect, useMemo, useRef, useState } from 'react';

/** A list that takes a touch over for scrolling may never report its end. */
const LONGEST_TOUCH_MS = 5000;
/** A press is delivered just after its touch ends. */
const AFTER_TOUCH_MS = 150;

/**
 * Holds back changes to `value` while a finger is down, so that a tap lands on the row it was aimed at.
 * `touch` goes on a view around the rows.
 */
export function useFrozenWhileTouching<Value>(value: Value) {
  const [steady, setSteady] = useState(value);
  const latest = useRef(value);
  const hold = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    latest.current = value;
    if (hold.current === undefined) {
      setSteady(value);
    }
  }, [value]);
  useEffect(() => () => clearTimeout(hold.current), []);

  const touch = useMemo(() => {
    const holdFor = (ms: number) => () => {
      clearTimeout(hold.current);
      hold.current = setTimeout(() => {
        hold.current = undefined;
        setSteady(latest.current);
      }, ms);
    };

    return {
      onTouchStart: holdFor(LONGEST_TOUCH_MS),
      onTouchEnd: holdFor(AFTER_TOUCH_MS),
      onTouchCancel: holdFor(AFTER_TOUCH_MS),
    };
  }, []);

  return { steady, touch };
}
