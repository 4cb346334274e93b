import { createSlice } from '@reduxjs/toolkit';

/** This device's link to the server: its session, whether it answers, and how the clocks differ. */
export const linkSlice = createSlice({
  name: 'link',
  initialState: { signedIn: false, online: true, clockOffsetMs: 0 },
  reducers: {
    sessionChanged(link, { payload }) {
      link.signedIn = payload;
    },
    reachabilityFound(link, { payload }) {
      link.online = payload;
    },
    clockCorrected(link, { payload }) {
      link.clockOffsetMs = payload;
    },
  },
});

export const { sessionChanged, reachabilityFound, clockCorrected } = linkSlice.actions;

export const selectOnline = (state) => state.link.online;
export const selectSignedIn = (state) => state.link.signedIn;

export const storedLink = {
  clockOffsetMs: (offset) => Number.isFinite(offset) && Math.abs(offset) < 1e13,
};
