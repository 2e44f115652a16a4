import { SECOND } from '../config/constants';
import { endpoints } from './endpoints';
import { integerOf, numberOf, rowsOf, textOf, timeOf } from './fields';

const SERVICE_BY_DEVICE_TYPE = {
  1: 'vebus',
  2: 'battery',
  4: 'solarcharger',
  5: 'tank',
  6: 'system',
  17: 'temperature',
  29: 'dcsystem',
};

/**
 * The installation's devices, and when its gateway last uploaded. `uploadId`
 * changes with each upload, whatever the phone's clock does.
 */
export async function fetchOverview(get, { siteId }) {
  const { body, clockLag } = await get(endpoints.overview(siteId));
  const rows = rowsOf(body.records?.devices);
  const gateway = rows.find(row => row.name === 'Gateway') ?? {};
  const loggingSeconds = numberOf(gateway.loggingInterval);

  return {
    uploadId: timeOf(gateway.lastConnection),
    uploadedAt: timeOf(gateway.lastConnection, clockLag),
    loggingInterval: loggingSeconds > 0 ? loggingSeconds * SECOND : null,
    devices: rows.flatMap(toDevice),
  };
}

function toDevice(row) {
  const service = SERVICE_BY_DEVICE_TYPE[integerOf(row.idDeviceType)];
  const instance = integerOf(row.instance);
  if (!service || instance === null) {
    return [];
  }
  return {
    id: `${service}/${instance}`,
    productName: textOf(row.productName),
    customName: textOf(row.customName),
  };
}
