import { parseAddressList } from './parseAddressList';

test.each([
  ['plain lines', '72 Birch Lane\n36 Dover Street'],
  ['CRLF and blank lines', '\r\n72 Birch Lane\r\n\r\n  \r\n36 Dover Street\r\n'],
  ['CR', '72 Birch Lane\r36 Dover Street'],
  ['numbers with periods', '1. 72 Birch Lane\n2.36 Dover Street'],
  ['numbers with parentheses', '1) 72 Birch Lane\n(2) 36 Dover Street'],
  ['numbers with dashes', '1 - 72 Birch Lane\n2 – 36 Dover Street'],
  ['number signs', '#1 72 Birch Lane\n#2 36 Dover Street'],
  ['stop numbers', 'Stop 1: 72 Birch Lane\nStop 2: 36 Dover Street'],
  ['a spreadsheet number column', '1\t72 Birch Lane\n2\t36 Dover Street'],
  ['a spreadsheet house number column', '72\tBirch Lane\n36\tDover Street'],
  ['bullets', '• 72 Birch Lane\n- 36 Dover Street'],
  ['a heading', 'Saturday showings:\n72 Birch Lane\n36 Dover Street'],
  ['non-breaking spaces', '72\u00a0Birch  Lane\n36 Dover Street\u00a0'],
])('reads a list with %s', (_, text) => {
  expect(parseAddressList(text)).toEqual(['72 Birch Lane', '36 Dover Street']);
});

test.each(['1 Main Street', '12-14 Elm Way', '12 - 345 Main Street', '9 Elm Way, Frisco, TX'])(
  'keeps all of %s',
  (address) => {
    expect(parseAddressList(address)).toEqual([address]);
  },
);

test('returns no address for blank text', () => {
  expect(parseAddressList(' \n')).toEqual([]);
});
