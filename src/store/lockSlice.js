import { createSlice } from '@reduxjs/toolkit';

const lockSlice = createSlice({ name: 'lock', initialState: { isLocked: false }, reducers: {} });

export const lockReducer = lockSlice.reducer;

export const selectIsLocked = (state) => state.lock.isLocked;
