/**
 * Each reaches 3:1 on the light and the dark card. Amber, red and grey are
 * left out: they mean warning, critical and out of date.
 */
export const COLOURS = {
  Blue: '#4A6CFF',
  Sky: '#0B84C6',
  Teal: '#0D8C8C',
  Green: '#2A9150',
  Lime: '#5A8C14',
  Violet: '#8A5CF0',
  Orchid: '#B04CD0',
  Magenta: '#CC3FA6',
};

export const PANEL_COLOURS = Object.entries(COLOURS).map(([name, hex]) => ({
  name,
  hex,
}));

export const DEFAULT_PANEL_COLOUR = COLOURS.Blue;
