import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/config/palette';
import { contrast } from '../../test/contrast';

const PLAIN = ['onSurface', 'onSurfaceVariant'];
const EVERY = [
  ...PLAIN,
  'primary',
  'secondary',
  'good',
  'warning',
  'critical',
  'error',
  'outOfDate',
];

const TEXT_ON = {
  background: EVERY,
  surface: EVERY,
  raised: EVERY,
  warningSurface: [...PLAIN, 'warning'],
  criticalSurface: [...PLAIN, 'critical'],
  outOfDateSurface: [...PLAIN, 'outOfDate'],
  primary: ['onPrimary'],
  secondaryContainer: ['onSecondaryContainer'],
  hero: [
    'onHero',
    'onHeroMuted',
    'goodOnHero',
    'warningOnHero',
    'criticalOnHero',
  ],
};

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('in the %s theme', (_, palette) => {
  test.each(Object.entries(TEXT_ON))(
    'text on %s reaches 4.5:1',
    (ground, inks) => {
      const tooFaint = inks.filter(
        ink => contrast(palette[ink], palette[ground]) < 4.5,
      );

      expect(tooFaint).toEqual([]);
    },
  );
});
