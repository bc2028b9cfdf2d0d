import { createClientRedactor } from './clientRedactor';

test.each([
  ['Sample Buyer', 'SAMPLE  buyer’s house', '[client]’s house'],
  ['Sample Buyer', 'The Buyers', 'The [client]'],
  ['Sample Buyer', '72 Birch Lane (Buyer)', '72 Birch Lane ([client])'],
  ['Sample Buyer', '72 Birch Lane - Buyer', '72 Birch Lane - [client]'],
  ['Sample Buyer', '72 Birch Lane, Sample Buyer', '72 Birch Lane, [client]'],
  ['Sample Buyer', '72 Birch Lane for Buyer', '72 Birch Lane for [client]'],
  ['Sample Buyer', '72 Birch Lane, Buyer, no show', '72 Birch Lane, [client], no show'],
  ['Sample Café', 'Cafe listing', '[client] listing'],
  ['Sample Al', 'Al house', '[client] house'],
  ['买家', '买家的房子', '[client]的房子'],
])('with the client %s, changes %s to %s', (clientName, text, expectedText) => {
  expect(createClientRedactor([clientName])(text)).toBe(expectedText);
});

test.each([
  ['Sample Lane', '72 Birch Lane'],
  ['Birch', 'Unit 4, 72 N. Birch Ln'],
  ['Frisco', '72 Birch Lane, Frisco, TX 75034'],
  ['The Home Team', 'Home'],
  ['Al', 'Alder Court'],
])('with the client %s, keeps %s', (clientName, text) => {
  expect(createClientRedactor([clientName])(text)).toBe(text);
});
