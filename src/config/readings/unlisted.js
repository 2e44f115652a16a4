/** Services that hold the gateway's settings, network details and drivers. */
export const UNLISTED_SERVICES = new Set([
  'settings',
  'platform',
  'logger',
  'modem',
  'adc',
  'ble',
  'digitalinputs',
  'fronius',
  'hub4',
  'modbusclient',
  'modbustcp',
  'packageManager',
  'qwacs',
  'rvc',
  'shelly',
  'temprelay',
  'vecan',
]);

const words = text => text.trim().split(/\s+/);

const MANAGEMENT = words(`
  Mgmt Management Debug Interfaces VEDirect Link Hub Hub4 Capabilities Quirks
  FirmwareFeatures FirmwareBuild ServiceMapping ServiceName ServiceType
  DeviceName DeviceType VregLink ShortIds SeqNo TxPower Raw RawUnit RawValue Nr
  Batteries BatterySense BatteryOperationalLimits ExtraBatteryCurrent
  MeasurementType PowerMeasurementType VebusMainState VebusSubstate
  VebusChargeState AllowToChargeRate NumberOfPhases NumberOfAcInputs
  LastErrors LastStartTime
`);

const SETTINGS_AND_COMMANDS = words(`
  Settings Control FilterLength Offset Scale Shape Standard RawValueEmpty
  RawValueFull Clear CanBeCleared Disable RedetectSystem SystemReset
  ServiceCounterReset VebusSetChargeState Location Phase
`);

const NETWORK = words(`
  Network Connection Ethernet Wifi Ssid Ip Ipv4 Ipv6 Mac Host Hostname Port
  Gateway Netmask Dns Url Imei Iccid Imsi Apn Pin Identifier
`);

/** Outside the table of readings, a path with one of these segments is hidden. */
export const UNLISTED_SEGMENTS = new Set(
  [...MANAGEMENT, ...SETTINGS_AND_COMMANDS, ...NETWORK].map(segment =>
    segment.toLowerCase(),
  ),
);

/** So is one that holds one of these anywhere, in any case. */
export const UNLISTED_WORDS = words(`
  serial address password secret token ssid uniquenumber
`);

/** And one that ends in one of these. */
export const UNLISTED_ENDINGS = words(`
  Id Ids Instance Service Version IsAdjustable
`);

/** Branches of which only the rows in the table of readings are listed. */
export const UNLISTED_BRANCHES = new Map([
  [
    'system',
    words(
      '/Available /AutoSelected /DynamicEss/ /LoadShedding/ /SwitchableOutput/',
    ),
  ],
]);
