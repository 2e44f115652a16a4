// Ashore, a few kilometres from the simulated boat.
const HARBOUR = { latitude: 50.1529, longitude: -5.0652 };

export function createFakeLocation() {
  let position = HARBOUR;

  const location = {
    async getPosition() {
      location.calls += 1;
      if (!position) {
        throw new Error('The phone has no position');
      }
      return { at: Date.now(), ...position };
    },

    // Controls
    calls: 0,
    set(newPosition) {
      position = newPosition;
    },
    /** Every request fails until the next set(). */
    fail() {
      position = null;
    },
  };
  return location;
}
