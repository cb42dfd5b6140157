import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fleet } from '../types/fleet';
import { remoteApi } from './remoteApi';

export interface HeldFleet {
  fleet?: Fleet;
}

export const fleetSlice = createSlice({
  name: 'fleet',
  initialState: {} as HeldFleet,
  reducers: {
    // Immer deep-freezes every object that is not frozen, which would mean visiting every host.
    fleetChanged: (
      _: HeldFleet,
      { payload }: PayloadAction<Fleet>,
    ): HeldFleet => ({ fleet: Object.freeze(payload) }),
  },
  selectors: { selectFleet: held => held.fleet },
  extraReducers: builder =>
    builder.addCase(remoteApi.util.resetApiState, () => ({})),
});

export const { fleetChanged } = fleetSlice.actions;
export const { selectFleet } = fleetSlice.selectors;
