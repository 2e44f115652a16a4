import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import ChartCanvas from '../../../src/components/charts/ChartCanvas';
import { DAY, HOUR } from '../../../src/config/constants';
import { THEMES } from '../../../src/config/theme';
import { chartLayout } from '../../../src/utils/chart/layout';
import { chartSeries } from '../../../src/utils/chart/series';
import { describeReading } from '../../../src/utils/describeReading';
import { aPanel } from '../../../test/panels';
import { drawCanvas } from '../../../test/pixels';

const PANEL = aPanel({ colour: '#0000FF', warnHigh: 90 });
const NOTHING = '#00000000';

// Six hours of 50 % within 30 to 70, nothing, and one point at hour 18.
const POINTS = [0, 1, 2, 3, 4, 5, 6, 18].map(hour => ({
  at: hour * HOUR,
  mean: 50,
  min: 30,
  max: 70,
}));

async function draw(props) {
  const series = chartSeries(POINTS, { start: 0, end: DAY, columns: 96 });
  const layout = chartLayout(series, describeReading(PANEL.readingId), PANEL, {
    width: 200,
    height: 100,
  });
  render(
    <ThemeProvider theme={THEMES.light}>
      <ChartCanvas layout={layout} colour={PANEL.colour} {...props} />
    </ThemeProvider>,
  );
  const picture = await drawCanvas(screen.getByTestId('chart-canvas'));
  const at = (hour, value) =>
    picture.colourAt({ x: layout.x(hour * HOUR), y: layout.y(value) });
  return { ...picture, at };
}

test('the curve runs through the mean, in the panel’s colour', async () => {
  const { at } = await draw();

  expect(at(3.5, 50)).toBe(PANEL.colour);
});

test('the band reaches the high, and no further', async () => {
  const { at } = await draw();

  expect(at(3.5, 68)).toMatch(/^#0000FF..$/);
  expect(at(3.5, 72)).toBe(NOTHING);
});

test('nothing is drawn across a gap', async () => {
  const { at } = await draw();

  expect(at(12, 50)).toBe(NOTHING);
});

test('a lone point is a dot', async () => {
  const { at } = await draw();

  expect(at(18, 50)).toBe(PANEL.colour);
});

test('a threshold is a line in its level’s colour', async () => {
  const { at } = await draw();

  expect(at(0.2, 90)).toBe(THEMES.light.colors.warningFill);
});

test('a greyed chart has no colour left', async () => {
  const { strongestHue } = await draw({ isGreyed: true });

  expect(strongestHue()).toBeLessThan(0.1);
});
