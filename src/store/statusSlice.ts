import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NetworkKind, Presence } from '../types/device';
import type { ServerFailures } from '../types/failure';
import type { EndpointName } from '../types/transport';

/** A mirror of the device's and the connection's state, for screens to select from. */
export interface Status {
  network: NetworkKind;
  /** On the device's clock. */
  networkChangedAt: number;
  presence: Presence;
  /** A whole connection is saved and has its clients. */
  connected: boolean;
  /** The request scope is closed, so no request can start. */
  paused: boolean;
  /** The endpoints that have rejected their login and not accepted it since. */
  rejected: EndpointName[];
  serverFailures: ServerFailures;
  /** When the next request that our own limit holds back will go, on the device's clock. */
  nextTurn?: number;
  /** The manager's, as last seen. */
  version?: string;
}

const initialState: Status = {
  network: 'other',
  networkChangedAt: 0,
  presence: 'active',
  connected: false,
  paused: false,
  rejected: [],
  serverFailures: {},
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
