import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InventoryKind } from '../types/inventory';
import { remoteApi } from './remoteApi';

/** How the last host's detail was left. The next one opens the same way. */
export interface HostView {
  tab: 'inventory' | 'alerts' | 'vulnerabilities';
  kind: InventoryKind;
  searches: Partial<Record<InventoryKind, string>>;
  summary: 'line' | 'brief' | 'full';
}

const initialState: HostView = {
  tab: 'inventory',
  kind: 'os',
  searches: {},
  summary: 'brief',
};

export const hostViewSlice = createSlice({
  name: 'hostView',
  initialState,
  reducers: {
    hostViewChanged: (_, { payload }: PayloadAction<HostView>) => payload,
  },
  extraReducers: builder =>
    builder.addCase(remoteApi.util.resetApiState, () => initialState),
});

export const { hostViewChanged } = hostViewSlice.actions;
