import { useSelector } from 'react-redux';
import { selectCatalog } from '../../store/slices/catalogs';
import { findGps, installationFix, missingFix } from '../../utils/places/fixes';
import { useReading } from '../useReading';
import { useWatch } from '../useWatch';

const PATHS = ['/Position/Latitude', '/Position/Longitude', '/Fix'];

/** Where the installation is. Its GPS is watched while the caller is mounted. */
export function useInstallationFix(now) {
  const catalog = useSelector(selectCatalog);
  const gpsId = findGps(catalog);
  const ids = PATHS.map(path => `${gpsId ?? 'gps/0'}${path}`);

  useWatch(ids.filter(id => id in catalog.readings));
  const latitude = useReading(ids[0]);
  const longitude = useReading(ids[1]);
  const hasFix = useReading(ids[2]);

  if (!gpsId) {
    return missingFix(catalog.scannedAt === null ? 'unscanned' : 'noGps');
  }
  return installationFix({ latitude, longitude, hasFix }, now);
}
