import { chargerStatus } from './chargers';
import { VEBUS_ERRORS } from './errors';
import { solarInput } from './solar';
import {
  acVolts,
  amps,
  celsius,
  count,
  each,
  eachPhase,
  errorCode,
  hertz,
  kilowattHours,
  percent,
  state,
  voltAmps,
  volts,
  watts,
  yesNo,
} from './types';

const mode = state({
  1: 'Charger only',
  2: 'Inverter only',
  3: 'On',
  4: 'Off',
  5: 'Eco',
  251: 'Pass-through',
  252: 'Standby',
  253: 'Hibernate',
});
const activeInput = state({ 0: 'Input 1', 1: 'Input 2', 240: 'Disconnected' });
const light = state({ 0: 'Off', 1: 'On', 2: 'Blinking', 3: 'Blinking' });

/** One AC input or output. Most systems have one phase, so L2 and L3 fold away. */
const acPort = (root, port, rank) =>
  eachPhase(phase => {
    const phaseRank = phase === 'L1' ? rank : null;
    return {
      [`${root}/${phase}/P`]: watts(`${port} power ${phase}`, phaseRank),
      [`${root}/${phase}/V`]: acVolts(`${port} voltage ${phase}`, phaseRank),
      [`${root}/${phase}/I`]: amps(`${port} current ${phase}`, phaseRank),
      [`${root}/${phase}/F`]: hertz(`${port} frequency ${phase}`),
      [`${root}/${phase}/S`]: voltAmps(`${port} apparent power ${phase}`),
    };
  });

const energyCounters = {
  '/Energy/InverterToAcOut': kilowattHours('Energy, battery to output'),
  '/Energy/OutToInverter': kilowattHours('Energy, output to battery'),
  ...each([1, 2], n => ({
    [`/Energy/AcIn${n}ToAcOut`]: kilowattHours(`Energy, input ${n} to output`),
    [`/Energy/AcOutToAcIn${n}`]: kilowattHours(`Energy, output to input ${n}`),
    [`/Energy/AcIn${n}ToInverter`]: kilowattHours(
      `Energy, input ${n} to battery`,
    ),
    [`/Energy/InverterToAcIn${n}`]: kilowattHours(
      `Energy, battery to input ${n}`,
    ),
  })),
};

const anyInverter = {
  ...chargerStatus,
  ...energyCounters,
  ...acPort('/Ac/Out', 'AC output', 3),
  '/Ac/Out/P': watts('AC output power', 1),
  '/Ac/Out/S': voltAmps('AC output apparent power'),
  '/Mode': mode('Mode', 6),
  '/Dc/0/Voltage': volts('DC voltage', 10),
  '/Dc/0/Current': amps('DC current', 11),
  '/Dc/0/Power': watts('DC power', 12),
  '/Dc/0/Temperature': celsius('Battery temperature'),
  '/Soc': percent('State of charge', 13),
};

const acInputs = {
  '/Ac/ActiveIn/ActiveInput': activeInput('Active input', 7),
  '/Ac/ActiveIn/Connected': yesNo('AC input connected', 8),
  '/Ac/ActiveIn/CurrentLimit': amps('AC input current limit', 9),
  '/Ac/NumberOfAcInputs': count('AC inputs'),
  '/Ac/NumberOfPhases': count('Phases'),
  ...each([1, 2], n => ({
    [`/Ac/In/${n}/CurrentLimit`]: amps(`AC input ${n} current limit`),
    [`/Ac/State/AcIn${n}Available`]: yesNo(`AC input ${n} available`),
    [`/Ac/State/IgnoreAcIn${n}`]: yesNo(`AC input ${n} ignored`),
  })),
};

export const inverter = { ...solarInput, ...anyInverter };

export const multi = {
  ...inverter,
  ...acInputs,
  ...acPort('/Ac/In/1', 'AC input', 4),
  ...acPort('/Ac/In/2', 'AC input 2', null),
};

export const vebus = {
  ...anyInverter,
  ...acInputs,
  ...acPort('/Ac/ActiveIn', 'AC input', 4),
  '/Ac/ActiveIn/P': watts('AC input power', 2),
  '/Ac/ActiveIn/S': voltAmps('AC input apparent power'),
  '/Ac/Out/NominalInverterPower': watts('Rated power'),
  ...eachPhase(phase => ({
    [`/Ac/Out/${phase}/NominalInverterPower`]: watts(`Rated power ${phase}`),
  })),
  '/Ac/State/RemoteGeneratorSelected': yesNo('Generator selected'),
  '/Dc/0/MaxChargeCurrent': amps('Charge current limit'),
  '/Dc/0/PreferRenewableEnergy': yesNo('Solar and wind priority'),
  '/Bms/AllowToCharge': yesNo('Charging allowed'),
  '/Bms/AllowToDischarge': yesNo('Discharging allowed'),
  '/Bms/BmsExpected': yesNo('BMS expected'),
  '/Bms/Error': yesNo('BMS error'),
  '/VebusError': errorCode(VEBUS_ERRORS)('VE.Bus error'),
  '/Leds/Mains': light('Mains light'),
  '/Leds/Bulk': light('Bulk light'),
  '/Leds/Absorption': light('Absorption light'),
  '/Leds/Float': light('Float light'),
  '/Leds/Inverter': light('Inverter light'),
  '/Leds/Overload': light('Overload light'),
  '/Leds/LowBattery': light('Low battery light'),
  '/Leds/Temperature': light('Temperature light'),
};
