import type { DrillItem } from '../../database/schemas';
import { getDrillResult, scheduleDrillItem } from './schedule';

function createItem(box: DrillItem['box']): DrillItem {
  return { reactionId: 'sn1', box, dueDate: '2027-03-01', streak: box };
}

test.each([
  [0, 1, '2027-03-02'],
  [1, 2, '2027-03-03'],
  [2, 3, '2027-03-05'],
  [3, 4, '2027-03-09'],
  [4, 5, '2027-03-17'],
  [5, 5, '2027-03-17'],
] as const)('a correct answer on March 1 moves box %i to box %i, due %s', (previousBox, box, dueDate) => {
  expect(scheduleDrillItem(createItem(previousBox), 'correct', '2027-03-01')).toMatchObject({ box, dueDate });
});

test.each(['product_wrong', 'mechanism_wrong', 'both_wrong'] as const)('%s resets the item to tomorrow', (result) => {
  expect(scheduleDrillItem(createItem(4), result, '2027-12-31')).toMatchObject({
    box: 0,
    dueDate: '2028-01-01',
    lastResult: result,
    streak: 0,
  });
});

test('the interval of an overdue item starts on the day of the answer', () => {
  expect(scheduleDrillItem(createItem(2), 'correct', '2027-04-10').dueDate).toBe('2027-04-14');
});

test.each([
  [true, true, 'correct'],
  [false, true, 'product_wrong'],
  [true, false, 'mechanism_wrong'],
  [false, false, 'both_wrong'],
])('productCorrect %s and orderCorrect %s give %s', (productCorrect, orderCorrect, result) => {
  expect(getDrillResult(productCorrect, orderCorrect)).toBe(result);
});
