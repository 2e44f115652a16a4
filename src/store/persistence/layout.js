import { alertDelivery } from '../slices/alertDelivery';
import { alertLog } from '../slices/alertLog';
import { alerts } from '../slices/alerts';
import { catalogs } from '../slices/catalogs';
import { connection } from '../slices/connection';
import { dashboards } from '../slices/dashboards';
import { dataUsage } from '../slices/dataUsage';
import { entitlement } from '../slices/entitlement';
import { lastValues } from '../slices/lastValues';
import { levels } from '../slices/levels';
import { settings } from '../slices/settings';

/**
 * The slices that are stored.
 *
 * - `perInstallation`: one record for each installation, because Android
 *   cannot read back a record of over 2 MB.
 * - `essential`: the app does not open without it. It runs without the others,
 *   and leaves their unread records alone.
 * - `maxLength`: a longer record is not stored. A scan makes a catalog anew.
 */
export const STORED_SLICES = [
  { slice: connection, essential: true },
  { slice: settings, essential: true },
  { slice: entitlement, essential: true },
  { slice: dashboards, essential: true, perInstallation: true },
  { slice: catalogs, perInstallation: true, maxLength: 1_900_000 },
  { slice: lastValues, perInstallation: true },
  { slice: levels, perInstallation: true },
  { slice: alerts, perInstallation: true },
  { slice: alertLog, perInstallation: true },
  { slice: alertDelivery },
  { slice: dataUsage },
];
