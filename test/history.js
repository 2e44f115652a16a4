import { knownAttribute } from '../src/api/knownAttributes';
import { HOUR, SECOND } from '../src/config/constants';
import { START_TIME } from './phone';

/** Makes the portal's next Graph these rows, `[hoursAgo, mean, min, max]`. */
export function logHistory(portal, readingId, rows) {
  const { id, instance } = knownAttribute(readingId);
  const series = rows.map(([hoursAgo, ...numbers]) => [
    (START_TIME - hoursAgo * HOUR) / SECOND,
    ...numbers,
  ]);
  portal.answerNext('Graph', {
    body: { records: { data: { [id]: series }, instance } },
  });
}

/** The query of each Graph request so far. */
export function graphRequests(portal) {
  return portal.requests
    .filter(({ path }) => path.endsWith('/Graph'))
    .map(({ params }) => params);
}
