import { forgotPasswordSchema, signInSchema, signUpSchema } from '../credentials';

const VALID_CREDENTIALS = { email: 'anna.berg@example.com', password: 'long enough' };

function validateCredentials(schema, overrides) {
  return schema.validateSync({ ...VALID_CREDENTIALS, ...overrides });
}

test.each([
  'Anna.Berg@Example.COM',
  '  anna.berg@example.com\n',
  'anna. berg @example. com',
  'anna.berg@example.com. ',
  '\u200Banna.berg@example.com\u00A0',
  'anna.berg＠example.com',
  'mailto:anna.berg@example.com',
  'Anna Berg <anna.berg@example.com>',
])('normalizes the address %j', (email) => {
  expect(validateCredentials(signInSchema, { email }).email).toBe('anna.berg@example.com');
});

test.each(["o'neil+fungi@example.co.uk", 'anna@pilze-münchen.example'])(
  'accepts %s unchanged',
  (email) => {
    expect(validateCredentials(signInSchema, { email }).email).toBe(email);
  },
);

test.each(['anna', 'anna@example', 'anna@example,com', 'anna berg@example.com', 'a@b@example.com'])(
  'rejects the address %j',
  (email) => {
    expect(() => validateCredentials(signInSchema, { email })).toThrow('emailInvalid');
  },
);

test('rejects an address over 254 characters', () => {
  const email = `${'a'.repeat(2540)}@example.com`;
  expect(() => validateCredentials(signInSchema, { email })).toThrow('emailInvalid');
});

test('reports a blank address as missing', () => {
  expect(() => validateCredentials(signInSchema, { email: '  ' })).toThrow('emailRequired');
});

test('never alters a password', () => {
  const password = ' Two  Spaces ';
  expect(validateCredentials(signUpSchema, { password }).password).toBe(password);
});

test.each([
  [7, 'passwordTooShort'],
  [257, 'passwordTooLong'],
])('rejects a new password of %i characters', (length, expectedError) => {
  expect(() => validateCredentials(signUpSchema, { password: 'x'.repeat(length) })).toThrow(
    expectedError,
  );
});

test('sign-in accepts a six-character password, which the reset page allows', () => {
  expect(validateCredentials(signInSchema, { password: 'abcdef' }).password).toBe('abcdef');
});

test('a password reset needs no password', () => {
  expect(forgotPasswordSchema.isValidSync({ ...VALID_CREDENTIALS, password: '' })).toBe(true);
});
