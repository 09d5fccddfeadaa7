const originalEnvironment = process.env;

function loadConfig(variables) {
  process.env = { ...originalEnvironment, ...variables };
  jest.resetModules();
  return require('../../app.config');
}

jest.mock('expo/config-plugins', () => ({ withAndroidManifest: (config) => config }));

afterEach(() => {
  process.env = originalEnvironment;
});

it.each(['', 'http://rides.example.com', 'https://'])(
  'fails a release build with EXPO_PUBLIC_API_URL="%s"',
  (url) => {
    expect(() => loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url })).toThrow(
      'A release build requires EXPO_PUBLIC_API_URL with the https scheme',
    );
  },
);

it('gives both platforms the BUILD_NUMBER of a release build', () => {
  const { ios, android } = loadConfig({
    NODE_ENV: 'production',
    EXPO_PUBLIC_API_URL: 'https://rides.example.com',
    BUILD_NUMBER: '42',
  });

  expect([ios.buildNumber, android.versionCode]).toEqual(['42', 42]);
});

it('rejects a BUILD_NUMBER that is not an integer', () => {
  expect(() => loadConfig({ BUILD_NUMBER: '1.2' })).toThrow('BUILD_NUMBER=1.2');
});

it('blocks reading external storage', () => {
  expect(loadConfig().android.blockedPermissions).toContain(
    'android.permission.READ_EXTERNAL_STORAGE',
  );
});

it('replaces the placeholder motion text', () => {
  const [, options] = loadConfig().plugins.find(([name]) => name === 'expo-location');

  expect(options.motionUsagePermission).toBe(
    'Vahini does not read your motion or fitness activity.',
  );
});
