import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { VAN } from '../../../dev/portal';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../../src/config/palette';
import { gaugeShape } from '../../../src/utils/gaugeShape';
import { aPanel } from '../../../test/panels';
import { happen, pass } from '../../../test/phone';
import { drawCanvas } from '../../../test/pixels';
import { showPanel } from '../../../test/showPanel';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => useReducedMotion.mockReturnValue(false));

const { track, warningFill, criticalFill, onSurface, onSurfaceVariant } =
  LIGHT_PALETTE;
const { colour } = aPanel();
const CLEAR = '#00000000';
const A_FEW_FRAMES = 64;

/** The gauge on screen, as its colours at fractions of its range. */
async function drawnGauge(kind) {
  const canvas = screen.getByTestId('gauge');
  const { colourAt, strongestHue } = await drawCanvas(canvas);
  const { pointAt, thickness } = gaugeShape(kind, canvas.props.style.width);
  return {
    strongestHue,
    trackAt: (...places) => places.map(place => colourAt(pointAt(place))),
    bandAt: (...places) =>
      places.map(place => colourAt(pointAt(place, thickness / 2 + 3.5))),
  };
}

async function untilNumberShows(text) {
  for (let frame = 0; frame < 60 && !screen.queryByText(text); frame += 1) {
    await pass(16);
  }
}

describe.each(['gaugeArc', 'gaugeBar', 'gaugeRing'])('%s', kind => {
  const limited = aPanel({ kind, critLow: 15, warnLow: 30 });

  test('fills up to its value in the panel’s colour', async () => {
    const phone = await showPanel(aPanel({ kind }));

    await phone.send(28);

    const { trackAt } = await drawnGauge(kind);
    expect(trackAt(0.02, 0.25, 0.31, 0.98)).toEqual([
      colour,
      colour,
      track,
      track,
    ]);
  });

  test('points its needle at the value', async () => {
    const phone = await showPanel(aPanel({ kind }));

    await phone.send(64);

    expect((await drawnGauge(kind)).trackAt(0.64)).toEqual([onSurface]);
  });

  test.each([
    ['full above', 140, colour],
    ['empty below', -5, track],
  ])('is %s its range', async (_, value, expected) => {
    const phone = await showPanel(aPanel({ kind }));

    await phone.send(value);

    const { trackAt } = await drawnGauge(kind);
    expect(trackAt(0.04, 0.5, 0.96)).toEqual([expected, expected, expected]);
  });

  test('has neither fill nor needle without a value', async () => {
    const phone = await showPanel(aPanel({ kind, min: -100 }));

    await phone.send(null);

    const { trackAt } = await drawnGauge(kind);
    expect(trackAt(0.003, 0.25, 0.75)).toEqual([track, track, track]);
  });

  test('shows its critical and warning bands', async () => {
    await showPanel(limited);

    const { bandAt } = await drawnGauge(kind);

    expect(bandAt(0.13, 0.17, 0.28, 0.32)).toEqual([
      criticalFill,
      warningFill,
      warningFill,
      CLEAR,
    ]);
  });

  test.each([
    ['warning', 28, warningFill],
    ['critical', 12, criticalFill],
  ])('fills in the %s colour at %d', async (_, value, expected) => {
    const phone = await showPanel(limited);

    await phone.send(value);

    expect((await drawnGauge(kind)).trackAt(0.05)).toEqual([expected]);
  });

  test('marks zero, and fills from there, when its range spans it', async () => {
    const phone = await showPanel(aPanel({ kind, min: -100 }));

    await phone.send(-50);

    const { trackAt } = await drawnGauge(kind);
    expect(trackAt(0.2, 0.3, 0.5, 0.55)).toEqual([
      track,
      colour,
      onSurfaceVariant,
      track,
    ]);
  });

  test.each(['light', 'dark'])(
    'loses all colour when out of date, in the %s theme',
    async theme => {
      const phone = await showPanel(limited, { settings: { theme } });
      const live = await drawnGauge(kind);

      await happen(() => phone.services.network.set(false));

      expect(live.strongestHue()).toBeGreaterThan(0.5);
      expect((await drawnGauge(kind)).strongestHue()).toBeLessThan(0.1);
    },
  );
});

test('the track follows the dark theme', async () => {
  await showPanel(aPanel({ kind: 'gaugeArc' }), {
    settings: { theme: 'dark' },
  });

  const { trackAt } = await drawnGauge('gaugeArc');

  expect(trackAt(0.95)).toEqual([DARK_PALETTE.track]);
});

test('a fridge in °F has its value and its band where they are in °C', async () => {
  const phone = await showPanel(
    aPanel({
      kind: 'gaugeArc',
      readingId: 'temperature/24/Temperature',
      unit: '°F',
      min: 32,
      max: 50,
      warnHigh: 46.4,
    }),
  );

  await phone.send(4);

  const { trackAt, bandAt } = await drawnGauge('gaugeArc');
  expect(trackAt(0.38, 0.42)).toEqual([colour, track]);
  expect(bandAt(0.79, 0.81, 0.99, 1.01)).toEqual([
    CLEAR,
    warningFill,
    warningFill,
    CLEAR,
  ]);
});

test('a recycled gauge takes the other panel’s range', async () => {
  const phone = await showPanel(aPanel({ kind: 'gaugeBar' }));

  phone.swapFor(aPanel({ kind: 'gaugeBar', id: 'other', min: -100 }));
  await pass(A_FEW_FRAMES);

  const { trackAt } = await drawnGauge('gaugeBar');
  expect(trackAt(0.4, 0.6, 0.88, 0.95)).toEqual([track, colour, colour, track]);
});

describe('motion', () => {
  const charge = aPanel({ kind: 'gaugeBar' });

  async function dropFrom82To10() {
    const phone = await showPanel(charge);
    phone.portal.setValue(VAN.siteId, charge.readingId, 10);
    await untilNumberShows('10 %');
    await pass(A_FEW_FRAMES);
  }

  test('a gauge glides to a new value', async () => {
    await dropFrom82To10();

    const { trackAt } = await drawnGauge('gaugeBar');

    expect(trackAt(0.3, 0.82)).toEqual([colour, track]);
  });

  test('a gauge jumps when motion is reduced', async () => {
    useReducedMotion.mockReturnValue(true);
    await dropFrom82To10();

    const { trackAt } = await drawnGauge('gaugeBar');

    expect(trackAt(0.05, 0.15)).toEqual([colour, track]);
  });

  test('a recycled gauge does not glide from the other panel’s value', async () => {
    const waste = aPanel({ kind: 'gaugeBar', readingId: 'tank/21/Level' });
    const phone = await showPanel(charge, { panels: [charge, waste] });

    phone.swapFor(waste);
    await pass(A_FEW_FRAMES);

    const { trackAt } = await drawnGauge('gaugeBar');
    expect(trackAt(0.3, 0.4)).toEqual([colour, track]);
  });
});
