import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/config/palette';
import { PANEL_COLOURS } from '../../src/config/panelColours';
import { channelsOf, contrast } from '../../test/contrast';

describe.each(PANEL_COLOURS)('$name', ({ hex }) => {
  test('reaches 3:1 on the light and the dark card', () => {
    expect(contrast(hex, LIGHT_PALETTE.surface)).toBeGreaterThanOrEqual(3);
    expect(contrast(hex, DARK_PALETTE.surface)).toBeGreaterThanOrEqual(3);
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
