import { isGreyed } from '../../utils/panelWords';

// Opacities, as the last two digits of a hex colour.
const FAINT = '33';
const HALF = '80';

/** The colour of each part of a gauge. A greyed one keeps none of its hues. */
export function gaugeInks(colors, panel, look) {
  if (isGreyed(look)) {
    const grey = colors.outOfDate;
    return {
      track: grey + FAINT,
      ticks: grey + HALF,
      warning: grey + FAINT,
      critical: grey + HALF,
      fill: grey + HALF,
      zero: grey,
      needle: grey,
    };
  }
  const levels = { warning: colors.warningFill, critical: colors.criticalFill };
  return {
    track: look in levels ? levels[look] + FAINT : colors.track,
    ticks: colors.outline,
    ...levels,
    fill: levels[look] ?? panel.colour,
    zero: colors.onSurfaceVariant,
    needle: colors.onSurface,
  };
}
