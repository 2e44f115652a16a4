import { describe, latestOf } from './attributes';
import { paged } from './query';

export function diagnostics(site, params) {
  const records = latestOf(site).map((attribute, index) => ({
    id: index + 1,
    idSite: site.siteId,
    Device: attribute.deviceType.name,
    instance: attribute.instance,
    bitmask: 0,
    ...describe(attribute),
    ...attribute.latest,
  }));
  return paged(records, params, 100);
}
