import { configureStore } from '@reduxjs/toolkit';
import { attachmentsReducer } from './attachmentsSlice.js';
import { deviceReducer } from './deviceSlice.js';
import { lockReducer } from './lockSlice.js';
import { mutationsReducer } from './mutationsSlice.js';
import { preferencesReducer } from './preferencesSlice.js';
import { pricesReducer } from './pricesSlice.js';
import { replicaReducer } from './replicaSlice.js';
import { sessionReducer } from './sessionSlice.js';

export function createStore() {
  return configureStore({
    reducer: {
      attachments: attachmentsReducer,
      device: deviceReducer,
      lock: lockReducer,
      mutations: mutationsReducer,
      preferences: preferencesReducer,
      prices: pricesReducer,
      replica: replicaReducer,
      session: sessionReducer,
    },
    // The default development checks traverse the whole state, up to 10,000 items, on each action.
    middleware: () => [],
  });
}
