import { createSlice } from '@reduxjs/toolkit';

const INITIAL_STATE = {
  /** 'signedOut', 'codeRequired' (between the password and the code) or 'signedIn'. */
  status: 'signedOut',
  userId: null,
  email: null,
  /** Why the last session ended, or null after a plain sign-out. */
  endReason: null,
  /** True while this device changes its own credentials. confirmSession waits meanwhile. */
  isCheckSuspended: false,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_STATE,
  reducers: {
    signInCodeRequired: (state, { payload: { userId, email } }) => ({
      ...INITIAL_STATE,
      status: 'codeRequired',
      userId,
      email,
    }),
    sessionStarted: (state, { payload: { userId, email } }) => ({
      ...INITIAL_STATE,
      status: 'signedIn',
      userId,
      email,
    }),
    sessionCheckSuspended: (state) => ({ ...state, isCheckSuspended: true }),
    sessionCheckResumed: (state) => ({ ...state, isCheckSuspended: false }),
    /** Every slice that holds a user's data resets on this action. */
    sessionEnded: (state, { payload: endReason = null }) => ({ ...INITIAL_STATE, endReason }),
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  signInCodeRequired,
  sessionStarted,
  sessionCheckSuspended,
  sessionCheckResumed,
  sessionEnded,
} = sessionSlice.actions;

export const selectSession = (state) => state.session;

/** Returns the user's id once sign-in is complete, and null otherwise. */
export const selectUserId = ({ session }) =>
  session.status === 'signedIn' ? session.userId : null;
