import { createSlice } from '@reduxjs/toolkit';
import { isLocation } from '../../utils/readingId';
import { settingsChanged } from './settings';

/**
 * `{measuredAt, samples}` by installation: a copy of the live values, taken
 * now and then, so that the app opens offline with something to show.
 */
export const lastValues = createSlice({
  name: 'lastValues',
  initialState: {},
  reducers: {
    valuesRemembered(state, { payload: { installationId, ...values } }) {
      state[installationId] = values;
    },
  },
  extraReducers: builder =>
    builder.addCase(settingsChanged, (state, { payload: changes }) => {
      if (changes.weatherEnabled === false) {
        Object.values(state).forEach(forgetLocations);
      }
    }),
});

export const { valuesRemembered } = lastValues.actions;

function forgetLocations({ samples }) {
  Object.keys(samples)
    .filter(isLocation)
    .forEach(id => delete samples[id]);
}
