import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'signedOut', userId: null, email: null, endReason: null },
  reducers: {
    sessionStarted: (state, { payload: { userId, email } }) => ({
      status: 'signedIn',
      userId,
      email,
      endReason: null,
    }),
    /** Every slice that holds a user's data resets on this action. */
    sessionEnded: (state, { payload: endReason = null }) => ({
      status: 'signedOut',
      userId: null,
      email: null,
      endReason,
    }),
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionEnded } = sessionSlice.actions;

export const selectSession = (state) => state.session;

/** Returns the user's id once sign-in is complete, and null otherwise. */
export const selectUserId = ({ session }) =>
  session.status === 'signedIn' ? session.userId : null;
