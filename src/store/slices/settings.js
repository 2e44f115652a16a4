import { createSlice } from '@reduxjs/toolkit';

export const settings = createSlice({
  name: 'settings',
  initialState: {
    pollSeconds: 30,
    dataSaver: false,
    weatherEnabled: false,
    /** 'system' | 'light' | 'dark' */
    theme: 'system',
    units: { temperature: '°C', volume: 'L', speed: 'km/h' },
  },
  reducers: {
    settingsChanged: (state, { payload: changes }) => ({
      ...state,
      ...changes,
    }),
  },
});

export const { settingsChanged } = settings.actions;
