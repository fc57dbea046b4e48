import { selectOutlines } from '../replyBudget';

const COMPLEX_LEVELS = [1000, 400, 50].map((length) => ['a'.repeat(length)]);
const SIMPLE_LEVELS = [100, 40].map((length) => ['b'.repeat(length)]);

test.each([
  ['keeps full detail when it fits', 2000, [0, 0]],
  ['reduces the most complex outline first', 600, [1, 0]],
  ['returns the coarsest levels when nothing fits', -1, [2, 1]],
])('selectOutlines %s', (_, budgetBytes, [complexIndex, simpleIndex]) => {
  expect(selectOutlines([COMPLEX_LEVELS, SIMPLE_LEVELS], budgetBytes)).toEqual([
    COMPLEX_LEVELS[complexIndex],
    SIMPLE_LEVELS[simpleIndex],
  ]);
});
