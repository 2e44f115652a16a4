export const FREE_GAUGES_PER_DEVICE = 2;

const GAUGE_KINDS = ['gaugeArc', 'gaugeBar', 'gaugeRing'];

export function isGauge(kind) {
  return GAUGE_KINDS.includes(kind);
}

function addOne(counts, deviceId) {
  const count = (counts.get(deviceId) ?? 0) + 1;
  counts.set(deviceId, count);
  return count;
}

function gaugesByDevice(panels) {
  const counts = new Map();
  panels
    .filter(panel => isGauge(panel.kind))
    .forEach(panel => addOne(counts, panel.deviceId));
  return counts;
}

/**
 * Whether a change needs the upgrade. Only a rise counts, so gauges from
 * before a refund can still be edited and moved.
 */
export function exceedsGaugeLimit(panelsBefore, panelsAfter, unlimited) {
  if (unlimited) {
    return false;
  }
  const before = gaugesByDevice(panelsBefore);
  return [...gaugesByDevice(panelsAfter)].some(
    ([deviceId, count]) =>
      count > FREE_GAUGES_PER_DEVICE && count > (before.get(deviceId) ?? 0),
  );
}

/** Keeps each device's first gauges, and turns the rest into value panels. */
export function fitGaugeLimit(panels, unlimited) {
  if (unlimited) {
    return panels;
  }
  const counts = new Map();
  return panels.map(panel =>
    isGauge(panel.kind) &&
    addOne(counts, panel.deviceId) > FREE_GAUGES_PER_DEVICE
      ? { ...panel, kind: 'value' }
      : panel,
  );
}
