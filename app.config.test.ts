const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

function loadConfig(environment) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', environment);
  return jest.requireActual('./app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test('a development build needs no variables', () => {
  expect(loadConfig({ NODE_ENV: 'development' }).name).toBe('Moonwake');
});

test('a release build accepts an HTTPS URL and an email address', () => {
  expect(loadConfig(RELEASE_ENVIRONMENT).name).toBe('Moonwake');
});

test.each([
  ['EXPO_PUBLIC_API_URL', undefined, 'an HTTPS URL in a release build; received "".'],
  [
    'EXPO_PUBLIC_API_URL',
    'http://a.test',
    'an HTTPS URL in a release build; received "http://a.test".',
  ],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', undefined, 'an email address in a release build; received "".'],
])('a release build fails when %s is %s', (name, value, expectedText) => {
  expect(() => loadConfig({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(
    `${name} must be ${expectedText}`,
  );
});
