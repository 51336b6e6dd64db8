import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {baseApi} from '@api/baseApi';
import connectivitySlice from './connectivitySlice';
import queueSlice from './queueSlice';
import sessionSlice from './sessionSlice';
import trackingSlice from './trackingSlice';

/** @param {import('../runtime').Runtime} runtime The `extra` argument of thunks and endpoints. */
export const createStore = runtime =>
  configureStore({
    reducer: combineSlices(
      baseApi,
      connectivitySlice,
      queueSlice,
      sessionSlice,
      trackingSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: runtime},
        // Both checks traverse every cached record and queued ping on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // Android delivers no animation frames in the background, where shift tracking reads the store.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
