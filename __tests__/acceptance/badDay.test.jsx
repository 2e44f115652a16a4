import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { SECOND } from '../../src/config/constants';
import { selectPanels } from '../../src/store/slices/dashboards';
import { FAULTS } from '../../test/badDay/faults';
import { startDay } from '../../test/badDay/startDay';

const DAYS = Number(process.env.BAD_DAYS ?? 12);

const anyDay = fc.array(fc.constantFrom(...Object.keys(FAULTS)), {
  maxLength: 40,
  size: 'max',
});

/** Runs seeded days of faults, and calls the checks on the way. */
function throughBadDays({ afterEachFault, atTheEnd }) {
  return fc.assert(
    fc.asyncProperty(anyDay, async faults => {
      const day = await startDay();
      try {
        for (const fault of faults) {
          await FAULTS[fault](day);
          afterEachFault?.(day);
        }
        await atTheEnd?.(day);
      } finally {
        screen.unmount();
        // React Native's mocks record their calls, which would keep every day's app alive.
        jest.clearAllMocks();
      }
    }),
    { numRuns: DAYS },
  );
}

/** Each panel on screen, with the level that it shows, if any. */
function panelsShown(day) {
  return screen.getAllByTestId('panel').map(({ props }) => {
    const spoken = props.accessibilityLabel;
    const [label, value] = spoken.split(', ');
    const level = day.levels.find(each => `${each.value} %` === value);
    return { label, level, isGrey: spoken.includes('out of date') };
  });
}

// How long ago a value may have stopped being true, under each status.
function allowedAge({ phone, site }) {
  const ages = {
    live: 31 * SECOND,
    polling: 3 * site.loggingInterval + 91 * SECOND,
  };
  return ages[phone.status()] ?? -1;
}

test('nothing old is shown as current', async () => {
  await throughBadDays({
    afterEachFault(day) {
      const now = day.trueNow();
      const tooOld = panelsShown(day).filter(
        ({ level, isGrey }) =>
          level && !isGrey && now - (level.until ?? now) > allowedAge(day),
      );

      expect(tooOld).toEqual([]);
    },
  });
});

test('nothing from another installation is shown', async () => {
  await throughBadDays({
    afterEachFault(day) {
      const foreign = panelsShown(day).filter(
        ({ label, level }) =>
          label !== day.site.name || (level && level.site !== day.site),
      );

      expect(foreign).toEqual([]);
    },
  });
});

test('no saved panel is lost', async () => {
  await throughBadDays({
    afterEachFault({ phone, panels, site }) {
      const saved = panels.filter(panel => panel.site === site);

      expect(selectPanels(phone.state())).toMatchObject(
        saved.map(({ id }) => ({ id })),
      );
    },
  });
});

test('there is at most one connection', async () => {
  await throughBadDays({
    afterEachFault({ portal }) {
      expect(portal.openConnections()).toBeLessThanOrEqual(1);
    },
  });
});

test('nothing is published outside R/', async () => {
  await throughBadDays({
    atTheEnd({ portal }) {
      const starts = new Set(
        portal.published.map(({ topic }) => topic.slice(0, 2)),
      );

      expect([...starts]).toEqual(['R/']);
    },
  });
});

test('once the faults end, the true value is shown unaided', async () => {
  await throughBadDays({
    async atTheEnd(day) {
      await day.endAllFaults();

      const level = day.levels.findLast(({ site }) => site === day.site);
      expect(panelsShown(day)[0]).toMatchObject({ level, isGrey: false });
    },
  });
});
