import { createSlice } from '@reduxjs/toolkit';
import { getLocalDate } from '../../core/dates/calendarDate.js';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isForeground: true,
    clockMs: 0,
    language: 'en',
    pendingUrl: null,
  },
  reducers: {
    deviceChanged: (state, { payload }) => ({ ...state, ...payload }),
    /** Queues a `zecchino://` URL. It opens once the user is signed in and the app is unlocked. */
    linkReceived: (state, { payload: url }) => ({ ...state, pendingUrl: url }),
    linkOpened: (state) => ({ ...state, pendingUrl: null }),
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { deviceChanged, linkReceived, linkOpened } = deviceSlice.actions;

export const selectIsOnline = (state) => state.device.isOnline;
export const selectIsForeground = (state) => state.device.isForeground;
export const selectPendingUrl = (state) => state.device.pendingUrl;

/** Server time as of the last clock tick. */
export const selectNowMs = (state) => state.device.clockMs + state.replica.serverOffsetMs;
export const selectToday = (state) => getLocalDate(selectNowMs(state));
