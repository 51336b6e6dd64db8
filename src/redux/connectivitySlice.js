import {createSlice} from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isConnected: true},
  reducers: {
    connectivityChanged: (state, {payload: isConnected}) => ({isConnected}),
  },
  selectors: {selectIsConnected: state => state.isConnected},
});

export const {connectivityChanged} = connectivitySlice.actions;

export const {selectIsConnected} = connectivitySlice.selectors;

export default connectivitySlice;
