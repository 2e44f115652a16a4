import { MINUTE } from '../../src/config/constants';
import showers from './tiles/showers.png';

const SWEEP_INTERVAL = 5 * MINUTE;

// In degrees of latitude: how far east each front lies, and half its width.
// One is overhead; the others show once the map spans a whole country.
const FRONTS = [
  { offset: 0, reach: 0.12 },
  { offset: -4.5, reach: 4 },
  { offset: 4.5, reach: 4 },
];

function boundsOf({ offset, reach }, { latitude, longitude }) {
  const narrowing = Math.cos((latitude * Math.PI) / 180);
  return {
    north: latitude + reach,
    south: latitude - reach,
    east: longitude + (offset + reach) / narrowing,
    west: longitude + (offset - reach) / narrowing,
  };
}

/** The same bands of showers, around whichever place is asked for. */
export function createFakeRadar() {
  return {
    async getLatest(position) {
      const now = Date.now();
      return {
        at: now - (now % SWEEP_INTERVAL),
        tiles: FRONTS.map(front => ({
          image: showers,
          bounds: boundsOf(front, position),
        })),
      };
    },
  };
}
