const FIREBASE_FILES = {
  GOOGLE_SERVICES_JSON: 'google-services.json',
  GOOGLE_SERVICE_INFO_PLIST: 'GoogleService-Info.plist',
};

function loadConfigs(environment) {
  const replacement = jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...environment });
  let configs;
  jest.isolateModules(() => {
    configs = { app: require('./app.config').default, linking: require('./react-native.config') };
  });
  replacement.restore();
  return configs;
}

it('takes Firebase from CocoaPods, like ML Kit', () => {
  expect(loadConfigs(FIREBASE_FILES).app.plugins).toContainEqual([
    '@react-native-firebase/app',
    { ios: { disableSPM: true } },
  ]);
});

it('links Firebase when its files are set', () => {
  expect(loadConfigs(FIREBASE_FILES).linking.dependencies).toEqual({});
});

it.each(['@react-native-firebase/app', '@react-native-firebase/crashlytics'])(
  'does not link %s without the Firebase files',
  (packageName) => {
    expect(loadConfigs({}).linking.dependencies[packageName].platforms).toEqual({
      android: null,
      ios: null,
    });
  },
);
