import { createSlice } from '@reduxjs/toolkit';
import { selectUserId, sessionEnded } from './sessionSlice.js';

const USER_STATE = {
  isUnlocked: false,
  /** Null until the user has chosen a PIN. */
  pinLength: null,
  isBiometricEnabled: false,
  failedAttemptCount: 0,
};

const DEVICE_STATE = {
  /** False in the background, in the app switcher and behind a system dialog. */
  isAppActive: true,
  /** 'face', 'fingerprint', or null if the device has none enrolled. */
  biometricType: null,
};

const lockSlice = createSlice({
  name: 'lock',
  initialState: { ...USER_STATE, ...DEVICE_STATE },
  reducers: {
    appLocked: (state) => ({ ...state, isUnlocked: false }),
    appUnlocked: (state) => ({ ...state, isUnlocked: true }),
    lockChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state) => ({ ...state, ...USER_STATE }));
  },
});

export const lockReducer = lockSlice.reducer;
export const { appLocked, appUnlocked, lockChanged } = lockSlice.actions;

export const selectLock = (state) => state.lock;
export const selectIsLocked = (state) => selectUserId(state) !== null && !state.lock.isUnlocked;
