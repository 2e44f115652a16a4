import { GAP, GUTTER } from '../config/layout';
import { clamp } from './arithmetic';

const NARROW_CARD = 160;
const WIDE_CARD = 260;
const LARGEST_DIAL = 168;
const TABLET_ZOOM = 1.25;
// What a label needs, at the usual text size, for one long word.
const LABEL_WIDTH = 88;

/**
 * The sizes inside a panel that is `width` wide. Its words follow the phone's
 * `fontScale` as far as the card has room, so the number stays the largest.
 * A tablet is read from further away, so everything on it is larger.
 */
export function panelSizes(width, { fontScale, isTablet }) {
  const isWide = width >= WIDE_CARD;
  const zoom = isTablet && isWide ? TABLET_ZOOM : 1;
  const padding = width < NARROW_CARD ? GAP : GUTTER * zoom;
  const inner = Math.max(Math.floor(width) - 2 * padding, LABEL_WIDTH);
  const textScale = clamp(fontScale, 1, inner / LABEL_WIDTH);
  const numberScale = Math.min(textScale, 1.4) * zoom;

  return {
    padding,
    inner,
    textScale,
    isWide,
    label: Math.round(13 * zoom),
    note: Math.round(12 * zoom),
    dial: Math.min(inner, Math.round(LARGEST_DIAL * numberScale)),
    largeNumber: Math.round(clamp(inner * 0.36, 48, 68) * numberScale),
    number: Math.round(clamp(inner * 0.28, 38, 50) * numberScale),
    chart: Math.round(clamp(inner * 0.36, 64, 120) * zoom),
  };
}
