import { createSlice } from '@reduxjs/toolkit';

/** Roughly how many bytes the app moved on `day`, an ISO date. */
export const dataUsage = createSlice({
  name: 'dataUsage',
  initialState: { day: null, bytes: 0 },
  reducers: {
    dataUsed: (state, { payload: { day, bytes } }) => ({
      day,
      bytes: bytes + (state.day === day ? state.bytes : 0),
    }),
  },
});

export const { dataUsed } = dataUsage.actions;
