import fc from 'fast-check';
import { readingOfAlarm } from '../../../src/utils/alerts/portalAlarms';

test('an alarm is matched by its words only on its own device', () => {
  fc.assert(
    fc.property(fc.nat(3), fc.subarray([0, 1, 2, 3]), (instance, installed) => {
      const idOf = number => `inverter/${number}/Alarms/Overload`;
      const readings = installed.map(number => ({ id: idOf(number) }));

      const readingId = readingOfAlarm(
        { instance, subject: 'Overload alarm' },
        readings,
      );

      expect(readingId).toBe(
        installed.includes(instance) ? idOf(instance) : null,
      );
    }),
  );
});
