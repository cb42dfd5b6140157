import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RatedPackage, VulnFilter } from '../types/vulnerability';
import { remoteApi } from './remoteApi';

/** What passes between a list and the work or the screen that is over it. */
interface Lists {
  /** The first packages of a list that is still waiting for their counts. */
  uncounted?: { filter: VulnFilter; packages: RatedPackage[] };
  /** A rule that the user hid from an alert's detail, until the list underneath has taken it. */
  ruleToHide?: { listId: string; ruleId: string };
}

export const listsSlice = createSlice({
  name: 'lists',
  initialState: {} as Lists,
  reducers: {
    listsChanged: (lists, { payload }: PayloadAction<Lists>) => ({
      ...lists,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(remoteApi.util.resetApiState, () => ({})),
});

export const { listsChanged } = listsSlice.actions;
