import fc from 'fast-check';
import { fetchOverview } from '../../src/api/overview';
import { answering } from '../../test/replies';

test('nonsense beside the gateway does not hide its last upload', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.jsonValue()), async nonsense => {
      const gateway = {
        name: 'Gateway',
        lastConnection: 100,
        loggingInterval: '60',
      };
      const get = answering({ records: { devices: [...nonsense, gateway] } });

      const overview = await fetchOverview(get, { siteId: 5 });

      expect(overview).toMatchObject({
        uploadedAt: 100_000,
        loggingInterval: 60_000,
      });
    }),
  );
});
