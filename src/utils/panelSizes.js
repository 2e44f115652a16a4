import { GAP, GUTTER } from '../config/layout';

const NARROW_CARD = 160;
const LARGEST_DIAL = 168;
// What a label needs, at the usual text size, for one long word.
const LABEL_WIDTH = 88;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/**
 * The sizes inside a panel that is `width` wide. Its words follow the phone's
 * `fontScale` as far as the card has room, so the number stays the largest.
 */
export function panelSizes(width, fontScale) {
  const padding = width < NARROW_CARD ? GAP : GUTTER;
  const inner = Math.max(Math.floor(width) - 2 * padding, LABEL_WIDTH);
  const textScale = clamp(fontScale, 1, inner / LABEL_WIDTH);
  const numberScale = Math.min(textScale, 1.4);

  return {
    padding,
    inner,
    textScale,
    dial: Math.min(inner, Math.round(LARGEST_DIAL * numberScale)),
    largeNumber: Math.round(clamp(inner * 0.36, 48, 68) * numberScale),
    number: Math.round(clamp(inner * 0.28, 38, 50) * numberScale),
    chart: Math.round(clamp(inner * 0.36, 64, 120)),
  };
}
