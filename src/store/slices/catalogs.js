import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_CATALOG } from '../../utils/catalog';

/** What discovery found, by installation. */
export const catalogs = createSlice({
  name: 'catalogs',
  initialState: {},
  reducers: {
    catalogScanned(state, { payload: { installationId, catalog } }) {
      state[installationId] = catalog;
    },
  },
});

export const { catalogScanned } = catalogs.actions;

export const selectCatalog = state =>
  state.catalogs[state.connection.activeId] ?? EMPTY_CATALOG;
