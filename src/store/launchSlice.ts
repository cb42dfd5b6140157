import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import type { Runtime } from '../services/workflows/runtime';
import { startUp } from '../services/workflows/startUp';
import type { Failure } from '../types/failure';
import { failureOf } from '../utils/failure';

interface Launch {
  started: boolean;
  failure?: Failure;
}

export const launch = createAsyncThunk<
  void,
  void,
  { extra: Runtime; rejectValue: Failure }
>('launch/start', (_, { extra, rejectWithValue }) =>
  startUp(extra).catch(error => rejectWithValue(failureOf(error))),
);

export const launchSlice = createSlice({
  name: 'launch',
  initialState: { started: false } as Launch,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(launch.pending, () => ({ started: false }))
      .addCase(launch.fulfilled, () => ({ started: true }))
      .addCase(launch.rejected, (_, { payload }) => ({
        started: false,
        failure: payload,
      })),
});
