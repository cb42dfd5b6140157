import React, { createContext, useContext, useState } from 'react';
import { msSince } from '../utils/clock';

const DOUBLE_TAP_MS = 400;
const SAME_PLACE_POINTS = 24;

interface Place {
  pageX?: number;
  pageY?: number;
}

/** Whether a tap is a new gesture, and not the second half of a double tap. */
type TapGuard = (place?: Place) => boolean;

function createTapGuard(): TapGuard {
  let last = { at: -Infinity, x: NaN, y: NaN };

  return ({ pageX, pageY } = {}) => {
    // A key press or a screen reader gives no place, and is never taken for a double tap.
    const [x, y] = [pageX || NaN, pageY || NaN];
    if (
      msSince(last.at) < DOUBLE_TAP_MS &&
      Math.hypot(x - last.x, y - last.y) < SAME_PLACE_POINTS
    ) {
      return false;
    }
    last = { at: Date.now(), x, y };
    return true;
  };
}

const TapGuardContext = createContext<TapGuard>(() => true);

/** One guard serves the whole app, because a second tap lands on whatever has replaced the first one's target. */
export const TapGuardProvider: React.FC<React.PropsWithChildren> = ({
  children,
}) => {
  const [guard] = useState(() => createTapGuard());
  return <TapGuardContext value={guard}>{children}</TapGuardContext>;
};

export const useTapGuard = (): TapGuard => useContext(TapGuardContext);
