import * as fc from 'fast-check';

import { slotsFor, withSlotMoved } from './mergeOrder';

test('a move puts one slot at its place and keeps the order of the others, repeats included', () => {
  const documentIds = fc.array(fc.constantFrom('a', 'b', 'c'), { minLength: 1 });
  fc.assert(
    fc.property(documentIds, fc.nat(), fc.integer({ min: -2, max: 15 }), (ids, pick, to) => {
      const slots = slotsFor(ids);
      const moving = slots[pick % slots.length];
      const moved = withSlotMoved(slots, moving.key, to);
      expect(moved.indexOf(moving)).toBe(Math.min(Math.max(to, 0), slots.length - 1));
      expect(moved.filter((slot) => slot !== moving)).toEqual(slots.filter((slot) => slot !== moving));
    }),
    { seed: 20260114 },
  );
});
