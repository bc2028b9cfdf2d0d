import { getTextKey } from './textKey';

test.each([
  ['letter case', 'Sample Buyer', 'sample BUYER'],
  ['spacing', 'Sample Buyer', ' Sample  Buyer '],
  ['apostrophe', "Sample O'Buyer", 'Sample O’Buyer'],
])('names that differ only in %s have the same key', (_difference, firstName, secondName) => {
  expect(getTextKey(firstName)).toBe(getTextKey(secondName));
});
