import { isAbsent } from './catalog';
import { splitReadingId } from './readingId';
import { convert } from './units';

const lastSegment = ({ path }) => path.slice(path.lastIndexOf('/'));

function measuresAlike(info, other) {
  if (info.format !== other.format || info.quantity !== other.quantity) {
    return false;
  }
  // A unit is not enough: a battery's % is not a tank's.
  return (
    Boolean(info.quantity) ||
    (info.unit === other.unit &&
      lastSegment(info) === lastSegment(other) &&
      JSON.stringify(info.states) === JSON.stringify(other.states))
  );
}

/** -1 when it only warns low, 1 when it only warns high, else 0. */
const direction = ({ warnLow, warnHigh }) =>
  Number(warnHigh !== null) - Number(warnLow !== null);

// Batteries come in 12, 24 and 48 V, so a range half as high again is another's.
const SAME_VOLTAGE_RATIO = 1.5;

function isSameVoltage(scale, other) {
  const ratio = convert(scale.max, scale.unit, other.unit) / other.max;
  return ratio < SAME_VOLTAGE_RATIO && ratio > 1 / SAME_VOLTAGE_RATIO;
}

// A 12 V battery's limits do not suit the mains, nor fresh water's black water.
function limitsSuit(panel, from, to) {
  if (to.info.quantity === 'voltage') {
    return [panel, from.suggestion].some(scale =>
      isSameVoltage(scale, to.suggestion),
    );
  }
  return direction(from.suggestion) * direction(to.suggestion) >= 0;
}

/**
 * Points a panel at another reading. `from` and `to` are each `{info,
 * suggestion, options}`. Gives `{panel, keepsLimits}`: the label, unit and
 * limits stay where they suit the new reading, and are suggested anew otherwise.
 */
export function relinkPanel(panel, from, to) {
  const { readingId, deviceId } = to.suggestion;
  const { sectionId, colour, alertEnabled } = panel;
  const keepsLimits =
    measuresAlike(from.info, to.info) && limitsSuit(panel, from, to);
  const fields = keepsLimits
    ? { ...panel, readingId, deviceId }
    : { ...to.suggestion, sectionId, colour, alertEnabled };
  const kind = to.options.kinds.includes(panel.kind) ? panel.kind : 'value';
  return { panel: { ...fields, kind }, keepsLimits };
}

/** The panel, showing the same reading of another device. */
export function onDevice(panel, deviceId) {
  const readingId = deviceId + splitReadingId(panel.readingId).path;
  return { ...panel, deviceId, readingId };
}

/** The devices that have the panel's reading, and the same `facts` as its own. */
function twinsOf(panel, catalog, facts) {
  const { service } = splitReadingId(panel.readingId);
  const lost = catalog.devices[panel.deviceId] ?? {};
  return Object.values(catalog.devices).filter(
    device =>
      device.service === service &&
      facts.every(
        fact => lost[fact] === undefined || lost[fact] === device[fact],
      ) &&
      !isAbsent(catalog, onDevice(panel, device.id).readingId),
  );
}

// A twin that the dashboard already shows is a neighbour, not a successor.
function guessSuccessor(panel, catalog, panels) {
  // Nothing is known of a device that came from another installation's backup.
  if (!catalog.devices[panel.deviceId]) {
    return null;
  }
  const shown = new Set(panels.map(({ deviceId }) => deviceId));
  const twins = twinsOf(panel, catalog, ['kind', 'productName', 'customName']);
  const unshown = twins.filter(({ id }) => !shown.has(id));
  return unshown.length === 1 ? unshown[0] : null;
}

function chosenSuccessor(panel, catalog, chosenId) {
  return twinsOf(panel, catalog, ['kind']).find(
    ({ id }) => onDevice(panel, id).readingId === chosenId,
  );
}

/**
 * Where the device of an Unavailable `panel` went, as `{deviceId, panels}` with
 * the panels that can follow it, or null. The owner says where by choosing the
 * same reading of another device as `chosenId`; until then it is a guess.
 */
export function findRenumbering({
  panel,
  chosenId,
  panels,
  catalog,
  lostPanels,
}) {
  if (!lostPanels.includes(panel)) {
    return null;
  }
  const successor =
    chosenId === panel.readingId
      ? guessSuccessor(panel, catalog, panels)
      : chosenSuccessor(panel, catalog, chosenId);
  if (!successor) {
    return null;
  }
  const canFollow = lost =>
    !isAbsent(catalog, onDevice(lost, successor.id).readingId);
  return { deviceId: successor.id, panels: lostPanels.filter(canFollow) };
}
