jest.mock('tsx/cjs', () => ({}));

const PRODUCTION_VARIABLES = {
  APP_VARIANT: 'production',
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_API_KEY: 'maps-key',
};

function loadConfig(variables: Record<string, string | undefined>) {
  const environment = jest.replaceProperty(process, 'env', variables);
  try {
    jest.resetModules();
    return require('../app.config').default;
  } finally {
    environment.restore();
  }
}

test('a production build receives its API address, application id and maps key', () => {
  const config = loadConfig({ ...PRODUCTION_VARIABLES, APPLICATION_ID: 'com.example.dive' });
  expect(config).toMatchObject({
    extra: { apiUrl: 'https://api.example.com' },
    ios: { bundleIdentifier: 'com.example.dive' },
    android: { package: 'com.example.dive' },
  });
  expect(config.plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'maps-key' }]);
});

test.each([
  ['API_URL', undefined],
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'api.example.com'],
  ['API_URL', 'https://'],
  ['API_URL', 'https://example.com/api'],
  ['GOOGLE_MAPS_API_KEY', undefined],
  ['GOOGLE_MAPS_API_KEY', ''],
])('a production build refuses %s=%s', (variableName, value) => {
  expect(() => loadConfig({ ...PRODUCTION_VARIABLES, [variableName]: value })).toThrow(variableName);
});

test('a development build accepts an HTTP address and drops its trailing slash', () => {
  expect(loadConfig({ API_URL: 'http://192.168.1.20:4000/' }).extra.apiUrl).toBe('http://192.168.1.20:4000');
});
