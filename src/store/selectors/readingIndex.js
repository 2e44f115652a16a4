import { indexReadings } from '../../utils/readingIndex';
import { createSelector } from '../createSelector';
import { selectCatalog } from '../slices/catalogs';
import { selectDeviceNames } from './readings';

/** Built once for each scan, however often Discovery opens. */
export const selectReadingIndex = createSelector(
  [selectCatalog, selectDeviceNames],
  indexReadings,
);
