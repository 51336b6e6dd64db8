import {
  buildOptionalPhone,
  buildRequiredEmail,
  buildRequiredText,
} from './fields';

test.each([
  [' Zoë🧽 ', true],
  ['Zoë🧽s', false],
  ['   ', false],
])('text %j is valid within 4 characters: %s', (text, isValid) => {
  expect(buildRequiredText(4).isValidSync(text)).toBe(isValid);
});

test.each([
  [' Ana@Example.COM ', true],
  ["o'brien+jobs@mail.example.co.uk", true],
  ['ana@example', false],
  ['ana@example..com', false],
  ['ana ruiz@example.com', false],
  ['', false],
])('e-mail %j is valid: %s', (text, isValid) => {
  expect(buildRequiredEmail().isValidSync(text)).toBe(isValid);
});

test.each([
  ['(541) 555-0142', 'US', true],
  ['07400 123456', 'GB', true],
  ['+44 7400 123456', 'US', true],
  ['', 'US', true],
  ['07400 123456', 'US', false],
  ['07700 900123', 'GB', false],
  ['555-0142', 'US', false],
])('phone %j in %s is valid: %s', (text, country, isValid) => {
  expect(buildOptionalPhone(country).isValidSync(text)).toBe(isValid);
});
