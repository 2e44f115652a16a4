import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_UNITS } from '../../config/units';

export const settings = createSlice({
  name: 'settings',
  initialState: {
    pollSeconds: 30,
    dataSaver: false,
    weatherEnabled: false,
    /** 'system' | 'light' | 'dark' */
    theme: 'system',
    units: DEFAULT_UNITS,
  },
  reducers: {
    settingsChanged: (state, { payload: changes }) => ({
      ...state,
      ...changes,
    }),
  },
});

export const { settingsChanged } = settings.actions;
