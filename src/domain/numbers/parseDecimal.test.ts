import { parseDecimal } from './parseDecimal';

test.each([
  ['12.4', '12.4'],
  ['12,4', '12.4'],
  ['.5', '0.5'],
  ['12.', '12'],
  ['1,000', '1000'],
  ['0,725', '0.725'],
  ['1,234.56', '1234.56'],
  ['1.234,56', '1234.56'],
  [' 12 ', '12'],
  ['$6.00', '6'],
  ['-1', '-1'],
  ['-$1.50', '-1.5'],
])('parses %j as %s', (text, expected) => {
  expect(parseDecimal(text).toFixed()).toBe(expected);
});

test.each(['', '.', ',', '$', '-', 'abc', '1e3', '12.4.1', '1,2,3', '12 4', '0x10', '12 mi'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
