import { createSlice } from '@reduxjs/toolkit';

const attachmentsSlice = createSlice({ name: 'attachments', initialState: {}, reducers: {} });

export const attachmentsReducer = attachmentsSlice.reducer;

export const selectPendingUploadCount = () => 0;
