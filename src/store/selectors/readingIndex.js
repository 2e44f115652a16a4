import { createSelector } from '@reduxjs/toolkit';
import { indexReadings } from '../../utils/readingIndex';
import { selectCatalog } from '../slices/catalogs';
import { selectDeviceNames } from './readings';

/** Built once for each scan, however often Discovery opens. */
export const selectReadingIndex = createSelector(
  [selectCatalog, selectDeviceNames],
  indexReadings,
);
