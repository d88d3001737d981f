import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const LOCKOUT_DURATION_S = 600;

/** The local copy of the server's lockout; null when there is none. */
type LockoutState = { endsAtMs: number; checkedAtMs: number } | null;

export const lockoutSlice = createSlice({
  name: 'lockout',
  initialState: null as LockoutState,
  reducers: {
    lockoutStarted: (
      _state,
      { payload }: PayloadAction<{ retryAfterS: number; nowMs: number }>
    ) => ({
      endsAtMs: payload.nowMs + Math.min(payload.retryAfterS, LOCKOUT_DURATION_S) * 1000,
      checkedAtMs: payload.nowMs,
    }),
    // A clock that was set back would lengthen the wait, so it ends the local
    // lockout. The server still enforces its own.
    lockoutChecked: (state, { payload: { nowMs } }: PayloadAction<{ nowMs: number }>) =>
      state && nowMs >= state.checkedAtMs && nowMs < state.endsAtMs
        ? { endsAtMs: state.endsAtMs, checkedAtMs: nowMs }
        : null,
  },
  selectors: {
    selectLockoutRemainingS: (state) =>
      state ? Math.ceil((state.endsAtMs - state.checkedAtMs) / 1000) : 0,
  },
});

export const { lockoutStarted, lockoutChecked } = lockoutSlice.actions;
export const { selectLockoutRemainingS } = lockoutSlice.selectors;
