import { splitReadingId } from '../src/utils/readingId';

/** A valid panel: the van's charge as a value, unless `fields` say otherwise. */
export function aPanel(fields = {}) {
  const { readingId = 'battery/256/Soc' } = fields;
  return {
    id: `panel-${readingId}`,
    sectionId: null,
    readingId,
    deviceId: splitReadingId(readingId).deviceId,
    kind: 'value',
    label: 'House charge',
    unit: '%',
    decimals: 0,
    colour: '#4A6CFF',
    min: 0,
    max: 100,
    warnLow: null,
    warnHigh: null,
    critLow: null,
    critHigh: null,
    alertStates: [],
    holdSeconds: 0,
    alertEnabled: false,
    favourite: false,
    ...fields,
  };
}
