const EVERYTHING = ['#'];

function parse(payload) {
  try {
    return JSON.parse(payload);
  } catch {
    return null;
  }
}

// `readKeepalive` gives the filters to keep alive, and whether to send their
// values again.

export const CURRENT_FIRMWARE = {
  retainsValues: false,
  sendsMarkers: true,
  readKeepalive({ payload }) {
    const options = parse(payload)?.['keepalive-options'];
    const isQuiet =
      Array.isArray(options) && options.includes('suppress-republish');
    return { filters: EVERYTHING, republish: !isQuiet };
  },
};

/** Before Venus OS 3.20: any payload on `keepalive` is taken for filters. */
export const OLD_FIRMWARE = {
  retainsValues: true,
  sendsMarkers: false,
  readKeepalive({ path, payload, isAwake }) {
    const asked =
      path === 'keepalive' && payload !== '' ? parse(payload) : EVERYTHING;
    return {
      filters: Array.isArray(asked) ? asked.map(String) : [],
      republish: !isAwake,
    };
  },
};
