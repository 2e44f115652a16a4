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

// Fresh water's limits do not suit black water, nor a 12 V battery's the mains.
function limitsSuit(panel, from, to) {
  const { min, max, unit } = to.suggestion;
  const isOpposite = direction(from.suggestion) * direction(to.suggestion) < 0;
  const overlaps =
    convert(min, unit, panel.unit) < panel.max &&
    convert(max, unit, panel.unit) > panel.min;
  const isSameReading =
    from.info.service === to.info.service && from.info.path === to.info.path;
  return !isOpposite && (isSameReading || overlaps);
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

const looksAlike = (device, other) =>
  ['service', 'productName', 'customName', 'kind'].every(
    fact => device[fact] === undefined || device[fact] === other[fact],
  );

// A twin that the dashboard already shows is a neighbour, not a successor.
function guessSuccessor(panel, panels, catalog) {
  const { service } = splitReadingId(panel.readingId);
  const lost = catalog.devices[panel.deviceId] ?? { service };
  const shown = new Set(panels.map(({ deviceId }) => deviceId));
  const twins = Object.values(catalog.devices).filter(
    device =>
      looksAlike(lost, device) &&
      !shown.has(device.id) &&
      !isAbsent(catalog, onDevice(panel, device.id).readingId),
  );
  return twins.length === 1 ? twins[0].id : null;
}

function chosenSuccessor(panel, chosenId) {
  const { deviceId, service, path } = splitReadingId(chosenId);
  const lost = splitReadingId(panel.readingId);
  return service === lost.service && path === lost.path ? deviceId : null;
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
  const deviceId =
    chosenId === panel.readingId
      ? guessSuccessor(panel, panels, catalog)
      : chosenSuccessor(panel, chosenId);
  const canFollow = lost =>
    !isAbsent(catalog, onDevice(lost, deviceId).readingId);
  return deviceId && { deviceId, panels: lostPanels.filter(canFollow) };
}
