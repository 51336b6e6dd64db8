import {createSelector, createSlice} from '@reduxjs/toolkit';
import {selectServerShift} from '@api/agenda';
import {findOpenShift} from '@domain/shiftTracking';
import {selectQueueEntries} from './queueSlice';
import {sessionEnded} from './sessionSlice';

const initialState = {
  expiredShiftId: null,
  isLocationBlocked: false,
  lastPing: null,
};

const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    shiftExpired: (state, {payload: shiftId}) => {
      state.expiredShiftId = shiftId;
    },
    locationAccessChanged: (state, {payload: isAllowed}) => {
      state.isLocationBlocked = !isAllowed;
    },
    lastPingChanged: (state, {payload: ping}) => {
      state.lastPing = ping;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectExpiredShiftId: state => state.expiredShiftId,
    selectIsLocationBlocked: state => state.isLocationBlocked,
    selectLastPing: state => state.lastPing,
  },
});

export const {shiftExpired, locationAccessChanged, lastPingChanged} =
  trackingSlice.actions;

export const {selectIsLocationBlocked, selectLastPing} =
  trackingSlice.selectors;

/** @type {(state: object) => {id: string, startedAt: string} | null} */
export const selectOpenShift = createSelector(
  [
    selectServerShift,
    selectQueueEntries,
    trackingSlice.selectors.selectExpiredShiftId,
  ],
  (serverShift, entries, expiredShiftId) => {
    const shift = findOpenShift(serverShift ?? null, entries);
    return shift?.id === expiredShiftId ? null : shift;
  },
);

export default trackingSlice;
