import {
  createAsyncThunk,
  createSlice,
  type Middleware,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  afterPreference,
  afterPresence,
  afterPrompt,
  duringPrompt,
  isConcealed,
  type Lock,
  LOCK_AT_LAUNCH,
} from '../rules/lock';
import type { Runtime } from '../services/workflows/runtime';
import type { Biometrics, Presence, PromptOutcome } from '../types/device';
import { watched } from '../utils/watched';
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

/**
 * Keeps the request scope and the app switcher's cover in step with the lock. It is middleware because
 * subscribers hear of RTK Query's actions only a frame later.
 */
export const enforceLock =
  ({ requestScope, device }: Runtime): Middleware<object, { lock: Lock }> =>
  ({ getState }) => {
    const covered = watched(false);
    const concealed = watched(false);
    let reopen = () => {};

    covered.subscribe(hidden => device.hideInSwitcher(hidden));
    concealed.subscribe(hidden => {
      if (hidden) {
        reopen = requestScope.close();
      } else {
        reopen();
      }
    });

    return next => action => {
      const result = next(action);
      const { lock } = getState();
      covered.set(lock.on === true);
      concealed.set(isConcealed(lock));
      return result;
    };
  };
