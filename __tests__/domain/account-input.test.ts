import { validateProfile } from '@/domain/profile';
import { extractCode, isPlausibleEmail } from '@/domain/sign-in';

test.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['1234567', '123456'],
  ['012345 is your Marvento code', '012345'],
  ['Valid for 10 minutes: 654321.', '654321'],
])('the code in %p is %p', (input, expectedCode) => {
  expect(extractCode(input)).toBe(expectedCode);
});

test.each([
  ['ana+park@mail.example.com', true],
  ['ana@example', false],
  ['ana@example..com', false],
  ['ana puig@example.com', false],
  ['', false],
])('%p is a plausible address: %p', (email, isPlausible) => {
  expect(isPlausibleEmail(email)).toBe(isPlausible);
});

test.each([
  ['Ana', '', {}],
  ['Ana', '+34 (600) 12-34.56', {}],
  ['Ana', '600 PUIG', { phone: 'phoneInvalid' }],
  ['Ana', '12345', { phone: 'phoneInvalid' }],
  ['  ', '', { displayName: 'nameRequired' }],
  ['a'.repeat(81), '', { displayName: 'nameTooLong' }],
])('name %p and phone %p have the errors %p', (displayName, phone, expectedErrors) => {
  expect(validateProfile({ displayName, phone })).toEqual(expectedErrors);
});
