/**
 * What a Discovery row shows, `{value, isCurrent, measuredAt}`: the reading's
 * confirmed value, or else the newer of its last one and the last scan's.
 */
export function listedValue({ info, value, presence, measuredAt }, scan) {
  if (presence === 'current' || presence === 'unavailable') {
    return { value, isCurrent: presence === 'current', measuredAt };
  }
  const scanned = scan?.values[info.id];
  const scannedAt = scan?.measuredAt[info.id] || null;
  const isScanNewer =
    scanned !== undefined && (presence === 'waiting' || scannedAt > measuredAt);
  return isScanNewer
    ? { value: scanned, isCurrent: false, measuredAt: scannedAt }
    : { value, isCurrent: false, measuredAt };
}
