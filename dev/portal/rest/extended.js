import { sum } from '../numbers';
import { describe, latestOf } from './attributes';

/** One value for the whole site. */
const SITE_CODES = 'v vrm gsu lt lg bv bs bc bt bst ss'.split(' ');
/** One entry for all devices of a type, told apart in `instances`. */
const DEVICE_CODES = 'S s Agl ASoc tl tr tf tcn tsT tst tscn'.split(' ');
/** These have no value outside `instances`. */
const INSTANCES_ONLY = ['tl', 'tcn'];
/** The position comes without a time. */
const UNDATED = ['lt', 'lg'];

const SUMMARIES = [
  { code: 'consumption', description: 'Consumption', parts: ['a1', 'dc'] },
  { code: 'solar_yield', description: 'Solar_yield', parts: ['Pdc'] },
  { code: 'from_to_grid', description: 'From_to_grid', parts: ['g1'] },
  { code: 'generator', description: 'Generator', parts: ['gs1'] },
  { code: 'soc_status', description: 'SOC Status', parts: [] },
];

function dataTypeOf({ states, formatWithUnit }) {
  if (states) {
    return 'enum';
  }
  return formatWithUnit === '%s' ? 'string' : 'float';
}

const valueFields = ({ latest, states }) => ({
  ...latest,
  textValue: states ? latest.formattedValue : null,
});

function entryOf(code, attributes) {
  const devices = attributes.filter(attribute => attribute.code === code);
  if (devices.length === 0) {
    return [];
  }
  const last = devices[devices.length - 1];
  return {
    ...describe(last),
    dataType: dataTypeOf(last),
    idDeviceType: last.deviceType.id,
    ...(!INSTANCES_ONLY.includes(code) && {
      instance: last.instance,
      ...valueFields(last),
    }),
    ...(UNDATED.includes(code) && { timestamp: null }),
    ...(DEVICE_CODES.includes(code) && {
      instances: Object.fromEntries(
        devices.map(device => [device.instance, valueFields(device)]),
      ),
    }),
  };
}

function summaryOf({ parts, ...names }, attributes) {
  const values = attributes
    .filter(({ code }) => parts.includes(code))
    .map(({ latest }) => latest)
    .filter(({ rawValue }) => Number.isFinite(rawValue));
  const summary = { ...names, idDataAttribute: null, textValue: null };
  if (values.length === 0) {
    return { ...summary, rawValue: null };
  }
  const watts = sum(values.map(({ rawValue }) => rawValue));
  return {
    ...summary,
    rawValue: watts,
    formattedValue: `${watts} W`,
    formatWithUnit: '%.0F W',
    consistsOfAttributeCodes: parts,
    timestamp: values[0].timestamp,
  };
}

/** The few latest readings that come with the installation list. */
export function extendedReadings(site) {
  const attributes = latestOf(site);
  const codes = [...SITE_CODES, ...DEVICE_CODES];
  return [
    ...codes.flatMap(code => entryOf(code, attributes)),
    ...SUMMARIES.map(summary => summaryOf(summary, attributes)),
  ];
}
