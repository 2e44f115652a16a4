import { COLOURS } from '../../config/panelColours';

/** The icon and colour of each source and load, and of the headline figures. */
export const PART_LOOKS = {
  solar: { icon: 'white-balance-sunny', colour: COLOURS.Green },
  alternator: { icon: 'engine', colour: COLOURS.Teal },
  shore: { icon: 'power-plug', colour: COLOURS.Sky },
  generator: { icon: 'generator-portable', colour: COLOURS.Magenta },
  charger: { icon: 'battery-charging', colour: COLOURS.Orchid },
  wind: { icon: 'wind-turbine', colour: COLOURS.Lime },
  other: { icon: 'flash', colour: COLOURS.Lime },
  dcLoads: { icon: 'fridge-outline', colour: COLOURS.Blue },
  acLoads: { icon: 'sine-wave', colour: COLOURS.Violet },
  use: { icon: 'home-lightning-bolt-outline', colour: COLOURS.Blue },
  charge: { icon: 'battery-outline', colour: COLOURS.Teal },
  night: { icon: 'weather-night', colour: COLOURS.Blue },
};

/** Numbers start large, so they grow with the phone's text size only this far. */
export const LARGEST_NUMBER_SCALE = 1.6;

/** The styles of a card with a number on it: its `ground`, and its `strong` and `muted` text. */
export function cardStyles(colors, isGreyed) {
  return {
    ground: isGreyed && { backgroundColor: colors.outOfDateSurface },
    strong: { color: isGreyed ? colors.outOfDate : colors.onSurface },
    muted: { color: isGreyed ? colors.outOfDate : colors.onSurfaceVariant },
  };
}
