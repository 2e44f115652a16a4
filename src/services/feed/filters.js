export const EVERYTHING = '#';
export const HEARTBEAT = 'heartbeat';
export const SERIAL = 'system/0/Serial';
export const FULL_PUBLISH_END = 'full_publish_completed';

/** Where devices publish their alarms and error codes. */
export const ALARM_FILTERS = [
  '+/+/Alarms/+',
  '+/+/ErrorCode',
  'tank/+/Alarms/+/State',
  'vebus/+/Alarms/+/+',
  'vebus/+/VebusError',
  'generator/+/Error',
  'digitalinput/+/Alarm',
  'system/0/Dvcc/Alarms/+',
  'system/0/Dc/Battery/Alarms/+',
];
