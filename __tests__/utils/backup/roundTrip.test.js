import fc from 'fast-check';
import { unseal } from '../../../src/utils/backup/envelope';
import { withNewIds } from '../../../src/utils/backup/planRestore';
import { readBackup } from '../../../src/utils/backup/readBackup';
import { exceedsGaugeLimit } from '../../../src/utils/gaugeLimit';
import { aSite, backUp, MANGLINGS, planOn } from '../../../test/backups';
import {
  aDashboard,
  anyDashboard,
  outlineOf,
  withoutIds,
} from '../../../test/dashboards';

const READINGS = {
  'battery/256/Soc': { customName: 'House' },
  'battery/256/Dc/0/Voltage': {},
  'tank/20/Level': { kind: 1 },
  'temperature/24/Temperature': {},
  'gps/1/Speed': {},
  'windmill/can0/Blade/1/Pitch': {},
};
const VAN = aSite(1, READINGS);
const BOAT = aSite(2, { 'battery/279/Soc': {}, 'tank/20/Level': { kind: 7 } });
const dashboards = anyDashboard(Object.keys(READINGS));

test('any dashboard survives backup and restore, however its text is passed on', () => {
  const journeys = fc.shuffledSubarray(Object.keys(MANGLINGS));
  fc.assert(
    fc.property(dashboards, journeys, (dashboard, journey) => {
      const sent = backUp(dashboard, VAN);
      const pasted = journey.reduce(
        (text, step) => MANGLINGS[step](text),
        sent,
      );

      const restored = withNewIds(planOn(VAN, pasted).dashboard);

      expect(withoutIds(restored)).toEqual(withoutIds(dashboard));
    }),
  );
});

test('no panel is lost on the way to another installation and back', () => {
  fc.assert(
    fc.property(dashboards, dashboard => {
      const there = planOn(BOAT, backUp(dashboard, VAN)).dashboard;

      const back = planOn(VAN, backUp(there, BOAT)).dashboard;

      expect(outlineOf(back)).toEqual(outlineOf(dashboard));
    }),
  );
});

test('no restore on the free plan passes the gauge limit', () => {
  fc.assert(
    fc.property(dashboards, fc.constantFrom(VAN, BOAT), (dashboard, site) => {
      const plan = planOn(site, backUp(dashboard, VAN), { unlimited: false });

      expect(exceedsGaugeLimit([], plan.dashboard.panels, false)).toBe(false);
    }),
  );
});

test.each(['Position/Latitude', 'Position/Longitude', 'Altitude'])(
  'the limits of a %s panel stay out of a backup',
  path => {
    const limits = {
      min: 52.1,
      critLow: 52.2,
      warnLow: 52.3,
      warnHigh: 52.4,
      critHigh: 52.5,
      max: 52.6,
    };
    const dashboard = aDashboard({
      Anchor: [{ readingId: `gps/1/${path}`, ...limits }],
    });

    const content = unseal(backUp(dashboard, VAN));

    expect(JSON.stringify(content)).not.toContain('52.');
  },
);

test('a backup that version 1 wrote is still read', () => {
  const text = `
    BEGIN DRIFTWATT V1 BACKUP
    PCODLTBRBPBDAGEE4H7XFYTWMAWCVGCNQSBOAKBYSQGKD6ME2CMEVE6GUH2L
    6SYVW4N546ZGESP6LYVAW5CLERO4FFBSXIXNYP4IYCN2EKOBJX2KQJXCM6AH
    RVWGHN5JCSEM5R7FHMNSESM3PUPX6WNUJ6A4NTOGF3Q2WBP3JLRKAHZWEQQY
    N7V5STG57WS4UVEAA4NXLEDBBRMGKFAKYQKFVR3KPQ5ZV2L32VMKPNLIUR6F
    HCDMBRSQ6HD6MYIUMNTDG7YARIZUEGY
    END DRIFTWATT BACKUP
  `;

  const { dashboard } = readBackup(text);

  expect(withoutIds(dashboard)).toEqual(
    withoutIds(
      aDashboard({
        Tanks: [
          {
            readingId: 'tank/20/Level',
            label: 'Water',
            critLow: 5,
            warnLow: 20,
            warnHigh: 90,
            favourite: true,
          },
        ],
      }),
    ),
  );
});
