import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fleet } from '../types/fleet';
import { remoteApi } from './remoteApi';

export interface HeldFleet {
  /** The last read that came to its end. It stays on screen while the next one runs. */
  finished?: Fleet;
  /** A read that is under way, or that stopped part of the way. */
  unfinished?: Fleet;
}

export const fleetSlice = createSlice({
  name: 'fleet',
  initialState: {} as HeldFleet,
  reducers: {
    fleetGrew(held: HeldFleet, { payload }: PayloadAction<Fleet>): HeldFleet {
      // Immer deep-freezes every object that is not frozen, which would mean visiting every host.
      const fleet = Object.freeze(payload);
      return fleet.next
        ? { finished: held.finished, unfinished: fleet }
        : { finished: fleet };
    },
  },
  selectors: { selectFleet: held => held.finished ?? held.unfinished },
  extraReducers: builder =>
    builder.addCase(remoteApi.util.resetApiState, () => ({})),
});

export const { fleetGrew } = fleetSlice.actions;
export const { selectFleet } = fleetSlice.selectors;
