import fc from 'fast-check';
import { panelSizes } from '../../src/utils/panelSizes';

test('a dial fits its panel at any width and text size', () => {
  const screen = fc.record({
    fontScale: fc.constantFrom(0.85, 1, 1.5, 2, 3),
    isTablet: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.integer({ min: 120, max: 1200 }), screen, (width, phone) => {
      const { dial, padding } = panelSizes(width, phone);

      expect(dial + 2 * padding).toBeLessThanOrEqual(width);
    }),
  );
});
