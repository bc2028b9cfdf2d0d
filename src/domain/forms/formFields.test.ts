import {
  amountField,
  centsPerMileField,
  notesField,
  optionalLabelField,
  tripMilesField,
} from './formFields';

function getMessage(field, text) {
  return field.safeParse(text).error.issues[0].message;
}

test.each([
  ['12,4', '12.4'],
  ['0.01', '0.01'],
  ['1,000', '1000'],
])('converts miles %j to %s', (text, expected) => {
  expect(tripMilesField.parse(text)).toBe(expected);
});

test.each([
  ['', 'Enter the miles, like 12.4.'],
  ['twelve', 'Enter the miles, like 12.4.'],
  ['0', 'Miles must be more than 0.'],
  ['1000.01', 'A trip can be at most 1,000 miles.'],
  ['1.234', 'Use at most two decimal places.'],
])('rejects miles %j', (text, expectedMessage) => {
  expect(getMessage(tripMilesField, text)).toBe(expectedMessage);
});

test('accepts an amount of 0', () => {
  expect(amountField.parse('$0.00')).toBe('0');
});

test('stores a negative zero amount without its sign', () => {
  expect(amountField.parse('-0')).toBe('0');
});

test('rejects a negative amount', () => {
  expect(getMessage(amountField, '-1')).toBe('The amount can’t be less than $0.');
});

test('rejects a rate typed in dollars', () => {
  expect(getMessage(centsPerMileField, '0.725')).toBe('Enter 10 to 200 cents, like 72.5.');
});

test('trims a label', () => {
  expect(optionalLabelField.parse('  Sample Buyer ')).toBe('Sample Buyer');
});

test('converts a blank label to null', () => {
  expect(optionalLabelField.parse('   ')).toBeNull();
});

test('names the limit of a note that is too long', () => {
  expect(getMessage(notesField, 'x'.repeat(2_001))).toBe('Use at most 2,000 characters.');
});
