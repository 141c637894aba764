import { findNameError, normalizeName, truncateName } from './names';

test('a pasted name loses its outer spaces and line breaks', () => {
  expect(normalizeName('  Exam 2\n\tquestion 3\u00a0')).toBe('Exam 2 question 3');
});

test.each(['丙烯', 'بروبين', '<b>x</b>', '𝛼'.repeat(60), ` ${'x'.repeat(60)} `])(
  'the name "%s" is accepted',
  (name) => {
    expect(findNameError(name)).toBeUndefined();
  },
);

test('a truncated name is within the limit', () => {
  expect(truncateName('x'.repeat(61))).toBe(`${'x'.repeat(59)}…`);
});
