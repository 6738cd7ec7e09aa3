jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0', extra: {} } }));

test.each([
  ['surerise-alarm', 'SureriseAlarm'],
  ['surerise-store', 'SureriseStore'],
])('a build without %s fails at import', (folder, name) => {
  expect(() => jest.requireActual(`../../modules/${folder}`)).toThrow(
    `Cannot find native module '${name}'`,
  );
});

test('a build without a product id fails at import', () => {
  expect(() => jest.requireActual('@/adapters/appConfig')).toThrow('productId');
});
