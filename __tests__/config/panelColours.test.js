import { PANEL_COLOURS } from '../../src/config/panelColours';

const LIGHT_CARD = '#E5ECFF';
const DARK_CARD = '#131C3A';

const channelsOf = hex =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(hex) {
  const [red, green, blue] = channelsOf(hex).map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const contrast = (lighter, darker) =>
  (luminance(lighter) + 0.05) / (luminance(darker) + 0.05);

describe.each(PANEL_COLOURS)('$name', ({ hex }) => {
  test('reaches 3:1 on the light and the dark card', () => {
    expect(contrast(LIGHT_CARD, hex)).toBeGreaterThanOrEqual(3);
    expect(contrast(hex, DARK_CARD)).toBeGreaterThanOrEqual(3);
  });

  test('is too vivid to pass for the out-of-date grey', () => {
    const channels = channelsOf(hex);

    expect(Math.max(...channels) - Math.min(...channels)).toBeGreaterThan(0.35);
  });

  test('is not a red or an amber', () => {
    const [red, green, blue] = channelsOf(hex);

    expect(red > green && blue < red * 0.7).toBe(false);
  });
});
