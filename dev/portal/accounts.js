import { LOGINS } from '../logins';
import { BOAT } from './systems/boat';

/** Who sees which site. Without the boat, the monitor watches the first. */
export function createAccounts(sites) {
  const first = sites.slice(0, 1);
  const boat = sites.find(site => site.siteId === BOAT.siteId);
  return [
    { ...LOGINS.several, id: 1001, name: 'Fleet owner', sites },
    { ...LOGINS.one, id: 1002, name: 'Van owner', sites: first },
    { ...LOGINS.none, id: 1003, name: 'New owner', sites: [] },
    {
      ...LOGINS.monitorOnly,
      id: 1004,
      name: 'Boat crew',
      sites: boat ? [boat] : first,
      monitorOnly: true,
    },
  ];
}
