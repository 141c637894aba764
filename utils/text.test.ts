import { addIndefiniteArticle, capitalize, fillText, formatCount, formatSubscript } from './text';

test('a capitalized placeholder capitalizes its value', () => {
  expect(fillText('{Base} attacks, and {base} is small.', { base: 'ethoxide' })).toBe(
    'Ethoxide attacks, and ethoxide is small.',
  );
});

test('a missing value is named in the error', () => {
  expect(() => fillText('{base} attacks')).toThrow('values.base is missing');
});

test.each(['mCPBA', 'α-hydrogen'])('%s keeps its case at the start of a sentence', (name) => {
  expect(capitalize(name)).toBe(name);
});

test.each([
  ['alkene', 'an alkene'],
  ['ketone', 'a ketone'],
  ['8-membered ring', 'an 8-membered ring'],
])('%s takes its article', (noun, expected) => {
  expect(addIndefiniteArticle(noun)).toBe(expected);
});

test.each([
  [1, '1 item'],
  [0, '0 items'],
])('a count of %i agrees with its noun', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});

test.each([
  [1, ''],
  [12, '₁₂'],
])('the subscript of %i is "%s"', (count, expected) => {
  expect(formatSubscript(count)).toBe(expected);
});

test('a name with a prefix is capitalized after it', () => {
  expect(capitalize('tert-butoxide')).toBe('tert-Butoxide');
});
