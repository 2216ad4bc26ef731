import { createSlice } from '@reduxjs/toolkit';

// The Date header has one-second resolution and arrives late, so smaller changes are noise.
const CLOCK_TOLERANCE_MS = 3000;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOffline: false, clockOffsetMs: 0 },
  reducers: {
    connectivityChanged(device, { payload: isConnected }) {
      device.isOffline = !isConnected;
    },
    clockOffsetMeasured(device, { payload: clockOffsetMs }) {
      if (Math.abs(clockOffsetMs - device.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        device.clockOffsetMs = clockOffsetMs;
      }
    },
  },
  selectors: {
    selectIsOffline: device => device.isOffline,
    selectClockOffsetMs: device => device.clockOffsetMs,
  },
});

export const { connectivityChanged, clockOffsetMeasured } = deviceSlice.actions;
export const { selectIsOffline, selectClockOffsetMs } = deviceSlice.selectors;

/** Returns the server's current time in epoch milliseconds, whatever the phone's clock says. */
export function getServerTime(state) {
  return Date.now() + selectClockOffsetMs(state);
}
