import { createAction, createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import type { Runtime } from '../services/workflows/runtime';
import {
  resetDefaults,
  startUp,
  UnfinishedReset,
} from '../services/workflows/startUp';
import type { Failure } from '../types/failure';
import { reported } from '../utils/failure';
import { localApi } from './localApi';
import { remoteApi } from './remoteApi';

/** With a failure, the stage is the one that failed. */
interface Launch {
  stage: 'opening' | 'resetting' | 'started';
  failure?: Failure;
}

export const storeCleared = createAction('launch/storeCleared');

/** Opens what is stored, or with `reset` erases it and starts afresh. */
export const launch = createAsyncThunk<
  void,
  { reset: boolean },
  { extra: Runtime; rejectValue: Launch }
>('launch/start', async ({ reset }, { extra, dispatch, rejectWithValue }) => {
  try {
    if (reset) {
      await resetDefaults(extra).finally(() => {
        dispatch(storeCleared());
        // These come last, because they also register each API's middleware in the new state.
        dispatch(localApi.util.resetApiState());
        dispatch(remoteApi.util.resetApiState());
      });
    }
    await startUp(extra);
  } catch (error) {
    return rejectWithValue({
      stage: error instanceof UnfinishedReset ? 'resetting' : 'opening',
      failure: reported(extra.device, error).failure,
    });
  }
});

export const launchSlice = createSlice({
  name: 'launch',
  initialState: { stage: 'opening' } as Launch,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(launch.pending, (_, { meta }) => ({
        stage: meta.arg.reset ? 'resetting' : 'opening',
      }))
      .addCase(launch.fulfilled, () => ({ stage: 'started' }))
      .addCase(launch.rejected, (_, { payload }) => payload),
});
