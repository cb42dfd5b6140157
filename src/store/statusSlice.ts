import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NetworkKind, Presence } from '../types/device';
import type { EndpointName } from '../types/transport';

/** A mirror of the device's and the connection's state, for screens to select from. */
export interface Status {
  network: NetworkKind;
  presence: Presence;
  /** A whole connection is saved and has its clients. */
  connected: boolean;
  /** The request scope is closed, so no request can start. */
  paused: boolean;
  /** The endpoints that have rejected their login since the user last acted. */
  rejected: EndpointName[];
}

const initialState: Status = {
  network: 'other',
  presence: 'active',
  connected: false,
  paused: false,
  rejected: [],
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (status, { payload }: PayloadAction<Partial<Status>>) => ({
      ...status,
      ...payload,
    }),
  },
});

export const { statusChanged } = statusSlice.actions;
