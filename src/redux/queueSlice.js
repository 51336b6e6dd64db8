import {createSelector, createSlice} from '@reduxjs/toolkit';
import {
  EntryType,
  isEntryWaiting,
  listQueuedRecords,
} from '@domain/queueEntries';
import {sessionEnded} from './sessionSlice';

/** A read-only copy of the signed-in user's offline queue. */
const queueSlice = createSlice({
  name: 'queue',
  initialState: {entries: []},
  reducers: {queueChanged: (state, {payload: entries}) => ({entries})},
  extraReducers: builder =>
    builder.addCase(sessionEnded, () => ({entries: []})),
  selectors: {selectQueueEntries: state => state.entries},
});

export const {queueChanged} = queueSlice.actions;

export const {selectQueueEntries} = queueSlice.selectors;

const isUserAction = ({type}) => type !== EntryType.ping;

const createCountSelector = predicate =>
  createSelector(
    selectQueueEntries,
    entries => entries.filter(predicate).length,
  );

/** Excludes pings, which would keep the count changing throughout a shift. */
export const selectWaitingCount = createCountSelector(
  entry => isUserAction(entry) && isEntryWaiting(entry),
);

export const selectUnsentCount = createCountSelector(
  entry => isUserAction(entry) && entry.status !== 'sent',
);

/** @type {(state: object) => 'rejected' | 'sending' | 'waiting' | 'idle'} */
export const selectSyncStatus = createSelector(selectQueueEntries, entries => {
  if (entries.some(({status}) => status === 'rejected')) {
    return 'rejected';
  }
  const waitingEntries = entries.filter(isUserAction).filter(isEntryWaiting);
  if (waitingEntries.some(({status}) => status === 'sending')) {
    return 'sending';
  }
  return waitingEntries.length > 0 ? 'waiting' : 'idle';
});

export const selectQueuedJobs = createSelector(selectQueueEntries, entries =>
  listQueuedRecords(entries, EntryType.jobCreation, EntryType.jobUpdate),
);

export const selectQueuedCustomers = createSelector(
  selectQueueEntries,
  entries =>
    listQueuedRecords(
      entries,
      EntryType.customerCreation,
      EntryType.customerUpdate,
    ),
);

/** A thunk that returns the signed-in user's queue and capture pipeline. */
export const getUserRuntime =
  () =>
  (dispatch, getState, {sessionManager}) =>
    sessionManager.getUserRuntime();

export default queueSlice;
