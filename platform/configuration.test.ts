import { readConfiguration } from './configuration';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));
// babel-preset-expo redirects EXPO_PUBLIC_ variables to this ES module, which Jest does not transform.
jest.mock('expo/virtual/env', () => ({ env: process.env }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
});

test('defaults to the host of the bundler and no support address', () => {
  expect(readConfiguration()).toMatchObject({
    apiUrl: 'http://192.168.1.20:4000',
    supportEmail: '',
  });
});

test('treats an empty EXPO_PUBLIC_API_URL as unset', () => {
  process.env.EXPO_PUBLIC_API_URL = '';
  expect(readConfiguration().apiUrl).toBe('http://192.168.1.20:4000');
});

test('removes the trailing slash of EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
  expect(readConfiguration().apiUrl).toBe('https://api.example.com');
});
