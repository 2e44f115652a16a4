import { panelReport } from '../../../src/utils/alerts/words';
import { describeReading } from '../../../src/utils/describeReading';
import { aPanel } from '../../../test/panels';

function reportOf(fields, value, level) {
  const panel = aPanel(fields);
  return panelReport(panel, {
    info: describeReading(panel.readingId),
    value,
    level,
  });
}

test('the value and its limit are in the panel’s own unit', () => {
  const fridge = {
    readingId: 'temperature/24/Temperature',
    unit: '°F',
    warnHigh: 46.4,
  };

  expect(reportOf(fridge, 10, 'warning')).toMatchObject({
    value: '50 °F',
    detail: 'High limit 46.4 °F',
  });
});

test('the limit of a duration is in hours', () => {
  const timeToGo = { readingId: 'battery/256/TimeToGo', unit: 'h', critLow: 2 };

  expect(reportOf(timeToGo, 5400, 'critical')).toMatchObject({
    value: '1 h 30 min',
    detail: 'Low limit 2 h',
  });
});

test('a state is named, and has no limit', () => {
  const pump = {
    readingId: 'digitalinput/1/State',
    unit: '',
    alertStates: [10],
  };

  expect(reportOf(pump, 10, 'critical')).toMatchObject({
    value: 'Running',
    detail: null,
  });
});
