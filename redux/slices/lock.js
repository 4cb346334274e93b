import { createSlice } from '@reduxjs/toolkit';
import { sessionChanged } from './connection';

/**
 * Which side of the app this device shows. Only a stored mode of 'operator' opens the operator's
 * side by itself. `unlocked` is never stored, so a relaunch always returns to the kiosk.
 */
export const lockSlice = createSlice({
  name: 'lock',
  initialState: {
    mode: null,
    unlocked: false,
    needsNewPin: false,
    wrongPins: 0,
    lastWrongPinAt: 0,
  },
  reducers: {
    operatorModeChosen: (lock) => ({ ...lock, mode: 'operator' }),
    kioskLocked: (lock) => ({ ...lock, mode: 'kiosk', unlocked: false }),
    kioskUnlocked: (lock, { payload: { needsNewPin = false } = {} }) => ({
      ...lock,
      unlocked: true,
      needsNewPin,
      wrongPins: 0,
    }),
    pinRefused: (lock, { payload: at }) => ({
      ...lock,
      wrongPins: lock.wrongPins + 1,
      lastWrongPinAt: at,
    }),
  },
  // Without this, a session that came back would open the operator's side to whoever is at the kiosk.
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, (lock, { payload: { hasSession } }) =>
      hasSession ? lock : { ...lock, unlocked: false },
    ),
});

export const { operatorModeChosen, kioskLocked, kioskUnlocked, pinRefused } = lockSlice.actions;

/** Whether this device is a kiosk, even if its PIN has opened the operator's side for now. */
export const selectIsKiosk = (state) => state.lock.mode === 'kiosk';

export const storedLock = {
  mode: (mode) => mode === 'operator' || mode === 'kiosk',
  wrongPins: Number.isInteger,
  lastWrongPinAt: Number.isFinite,
};
