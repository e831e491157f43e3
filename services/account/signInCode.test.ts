import { extractSignInCode } from './signInCode';

test.each([
  ['012', '012'],
  [' 123 456\n', '123456'],
  ['123-456', '123456'],
  ['１２３４５６', '123456'],
  ['Your code is 123456. It works for 10 minutes.', '123456'],
])('extracts the code from %j', (text, expectedCode) => {
  expect(extractSignInCode(text, '')).toBe(expectedCode);
});

test('a pasted code replaces the digits typed before it', () => {
  expect(extractSignInCode('12123456', '12')).toBe('123456');
});

test('a seventh typed digit is ignored', () => {
  expect(extractSignInCode('1234567', '123456')).toBe('123456');
});
