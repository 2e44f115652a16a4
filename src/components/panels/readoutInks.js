import { LOOKS, isGreyed } from '../../utils/panelWords';

/** The colours of a panel's number, and of the words around it, on a card. */
export function readoutInks(colors, look) {
  return {
    number: look === 'normal' ? colors.onSurface : colors[LOOKS[look].ink],
    muted: isGreyed(look) ? colors.outOfDate : colors.onSurfaceVariant,
  };
}
