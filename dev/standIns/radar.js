import showers from './tiles/showers.png';

const SWEEP_INTERVAL = 5 * 60_000;

// Degrees of latitude from the middle of the picture to its edge: about 13 km.
const REACH = 0.12;

/** The same band of showers, around whichever place is asked for. */
export function createFakeRadar() {
  return {
    async getLatest({ latitude, longitude }) {
      const now = Date.now();
      const reachEast = REACH / Math.cos((latitude * Math.PI) / 180);
      const bounds = {
        north: latitude + REACH,
        south: latitude - REACH,
        east: longitude + reachEast,
        west: longitude - reachEast,
      };
      return {
        at: now - (now % SWEEP_INTERVAL),
        tiles: [{ image: showers, bounds }],
      };
    },
  };
}
