import {
  createAsyncThunk,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  afterPreference,
  afterPresence,
  afterPrompt,
  duringPrompt,
  LOCK_AT_LAUNCH,
} from '../rules/lock';
import type { Runtime } from '../services/workflows/runtime';
import type { Biometrics, Presence, PromptOutcome } from '../types/device';
import { preferencesApi } from './preferencesApi';

/** Shows the system's prompt. One that passes is the only thing that unlocks the app. */
export const promptOwner = createAsyncThunk<
  { outcome: PromptOutcome; at: number },
  Parameters<Biometrics['prompt']>[0],
  { extra: Runtime }
>('lock/prompt', async (options, { extra: { device } }) => ({
  outcome: await device.biometrics
    .prompt(options)
    .catch(() => 'failed' as const),
  at: device.uptimeMs(),
}));

export const lockSlice = createSlice({
  name: 'lock',
  initialState: LOCK_AT_LAUNCH,
  reducers: {
    presenceChanged: (
      lock,
      { payload }: PayloadAction<{ presence: Presence; at: number }>,
    ) => afterPresence(lock, payload.presence, payload.at),
  },
  extraReducers: builder =>
    builder
      .addCase(promptOwner.pending, duringPrompt)
      .addCase(promptOwner.fulfilled, (lock, { payload }) =>
        afterPrompt(lock, payload.outcome, payload.at),
      )
      // No screen mounts without the preferences, so none can mount before the lock has closed.
      .addMatcher(
        preferencesApi.endpoints.preferences.matchFulfilled,
        (lock, { payload }) => afterPreference(lock, payload.biometricLock),
      ),
});

export const { presenceChanged } = lockSlice.actions;
