import { normalizePhone, normalizeWebsite } from './listing-input';

it.each([
  ['(305) 555-0142', '3055550142'],
  ['+1 305.555.0142', '3055550142'],
  ['305 555 0142 x7', '3055550142x7'],
])('normalizes the phone %j to %j', (text, expectedPhone) => {
  expect(normalizePhone(text)).toBe(expectedPhone);
});

it.each([
  [' home.example ', 'https://home.example'],
  ['Https://home.example', 'https://home.example'],
  ['http://home.example', 'http://home.example'],
  [' ', ''],
])('normalizes the website %j to %j', (text, expectedWebsite) => {
  expect(normalizeWebsite(text)).toBe(expectedWebsite);
});
