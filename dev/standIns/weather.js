import { MINUTE } from '../../src/config/constants';

const REPORT_INTERVAL = 10 * MINUTE;

// Showers, to go with the picture of the fake radar.
const SHOWERY_DAY = {
  temperature: 14.6,
  windSpeed: 6.4,
  windDirection: 235,
  humidity: 78,
  condition: 'partlyCloudy',
};

export function createFakeWeather() {
  let report = SHOWERY_DAY;

  return {
    async getCurrent() {
      if (!report) {
        throw new Error('The weather source did not answer');
      }
      const now = Date.now();
      return { at: now - (now % REPORT_INTERVAL), ...report };
    },

    // Controls
    set(changes) {
      report = { ...SHOWERY_DAY, ...changes };
    },
    /** Every request fails until the next set(). */
    fail() {
      report = null;
    },
  };
}
