import fc from 'fast-check';
import { fetchLatestValues } from '../../src/api/latestValues';
import { PortalError } from '../../src/api/PortalError';
import { answering } from '../../test/replies';

const installation = { userId: 7, siteId: 5 };

const LEVEL = {
  idDataAttribute: 330,
  dbusServiceType: 'tank',
  dbusPath: '/Level',
  formatWithUnit: '%.0F %%',
};
const tank = instance => ({ ...LEVEL, instance, rawValue: 50, timestamp: 1 });

test('diagnostics are paged until every record has come', async () => {
  const get = answering(
    { records: [tank(1), tank(2)], num_records: 3 },
    { records: [tank(3)], num_records: 3 },
  );

  const { records } = await fetchLatestValues(get, installation);

  expect(records).toHaveLength(3);
  expect(get.mock.calls.map(([, { page }]) => page)).toEqual([1, 2]);
});

test('paging stops at a page that adds nothing', async () => {
  const samePage = { records: [tank(1)], num_records: 9 };

  const { records } = await fetchLatestValues(
    answering(samePage, samePage),
    installation,
  );

  expect(records).toHaveLength(1);
});

test('with diagnostics refused, each device gets its own value from the summary', async () => {
  const instances = {
    1: { rawValue: 10, timestamp: 1 },
    2: { rawValue: 90, timestamp: 2 },
  };
  const extended = [{ ...tank(2), instances }, { code: 'consumption' }];
  const get = answering(new PortalError('refused'), {
    records: [{ idSite: 5, extended }],
  });

  const { records } = await fetchLatestValues(get, installation);

  expect(records).toMatchObject([
    { id: 'tank/1/Level', value: 10, at: 1000 },
    { id: 'tank/2/Level', value: 90, at: 2000 },
  ]);
});

test('the summary of another site is not used', async () => {
  const get = answering(new PortalError('refused'), {
    records: [{ idSite: 6, extended: [tank(1)] }],
  });

  await expect(fetchLatestValues(get, installation)).rejects.toMatchObject({
    kind: 'refused',
  });
});

test('nonsense in a summary’s instances does not hide the next entry', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async instances => {
      const extended = [{ ...tank(1), instances }, tank(2)];
      const get = answering(new PortalError('refused'), {
        records: [{ idSite: 5, extended }],
      });

      const { records } = await fetchLatestValues(get, installation);

      expect(records.at(-1)).toMatchObject({ id: 'tank/2/Level', value: 50 });
    }),
  );
});
