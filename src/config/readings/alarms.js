/**
 * What an alarm is about, by its name under `/Alarms/`. Only names that do not
 * read well once split into words ("LowVoltage" does) need a row.
 */
export const ALARM_SUBJECTS = new Map([
  ['Low/State', 'Low level'],
  ['High/State', 'High level'],
  ['LowSoc', 'Low state of charge'],
  ['MidVoltage', 'Midpoint voltage'],
  ['BmsCable', 'BMS cable fault'],
  ['BmsPreAlarm', 'BMS about to disconnect'],
  ['Contactor', 'Contactor fault'],
  ['Ripple', 'High DC ripple'],
  ['TemperatureSensor', 'Temperature sensor fault'],
  ['VoltageSensor', 'Voltage sensor fault'],
  ['PhaseRotation', 'Wrong phase rotation'],
  ['LowVoltageAcOut', 'Low AC output voltage'],
  ['HighVoltageAcOut', 'High AC output voltage'],
  ['NoGeneratorAtAcIn', 'Generator not detected'],
  ['ServiceIntervalExceeded', 'Service overdue'],
  ['FirmwareInsufficient', 'Firmware too old for DVCC'],
  ['MultipleBatteries', 'More than one BMS'],
]);
