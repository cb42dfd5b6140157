import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Presence, Watched } from '../types/device';

interface Clock {
  /** The device's time at the last tick. */
  deviceTime: number;
  /** How far the manager's clock is ahead of the device's. */
  serverLead: number;
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): Clock => ({ deviceTime: Date.now(), serverLead: 0 }),
  reducers: {
    clockChanged(clock, { payload }: PayloadAction<Partial<Clock>>) {
      Object.assign(clock, payload);
    },
  },
  selectors: { selectNow: clock => clock.deviceTime + clock.serverLead },
});

export const { clockChanged } = clockSlice.actions;
export const { selectNow } = clockSlice.selectors;

/** Ticks each minute in the foreground and on every return to it, until the returned function is called. */
export function runClock(
  presence: Watched<Presence>,
  onTick: (deviceTime: number) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick() {
    clearTimeout(timer);
    if (presence.current() !== 'background') {
      onTick(Date.now());
      timer = setTimeout(tick, millisecondsInMinute);
    }
  }

  tick();
  const unsubscribe = presence.subscribe(tick);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
