import { HOST } from '../addresses';

const LOOPBACK = [HOST, 'localhost'];

// A link must not be able to send a stored token to another machine.
function readOverride(query, name) {
  const address = query.get(name);
  if (address && !LOOPBACK.includes(new URL(address).hostname)) {
    throw new Error(`?${name} must be an address on ${HOST}.`);
  }
  return address;
}

/** The dev server's portal and broker, unless the query string names others. */
export async function readAddresses(query) {
  const served = await (await fetch('/addresses.json')).json();
  return {
    portalUrl: readOverride(query, 'portalUrl') || served.portalUrl,
    brokerUrl: readOverride(query, 'brokerUrl') || served.brokerUrl,
  };
}
