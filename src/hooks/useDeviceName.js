import { useSelector } from 'react-redux';
import { selectDeviceNames } from '../store/selectors/readings';
import { deviceType } from '../utils/deviceName';

/** The name of a reading's device, or its type where no scan has listed it. */
export function useDeviceName({ deviceId, service }) {
  return useSelector(selectDeviceNames)[deviceId] ?? deviceType(service).label;
}
