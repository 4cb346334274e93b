import { createSlice } from '@reduxjs/toolkit';

/** This device's link to the server: its session, whether it answers, and how the clocks differ. */
export const connectionSlice = createSlice({
  name: 'link',
  initialState: {
    hasSession: false,
    isOwner: true,
    serverUrl: null,
    online: true,
    clockOffsetMs: 0,
  },
  reducers: {
    sessionChanged: (connection, { payload }) => void Object.assign(connection, payload),
    reachabilityFound(connection, { payload }) {
      connection.online = payload;
    },
    clockCorrected(connection, { payload }) {
      connection.clockOffsetMs = payload;
    },
  },
});

export const { sessionChanged, reachabilityFound, clockCorrected } = connectionSlice.actions;

export const selectOnline = (state) => state.connection.online;
export const selectIsOwner = (state) => state.connection.isOwner;
export const selectServerUrl = (state) => state.connection.serverUrl;
export const selectHasSession = (state) => state.connection.hasSession;

export const storedConnection = {
  clockOffsetMs: (offset) => Number.isFinite(offset) && Math.abs(offset) < 1e13,
};
