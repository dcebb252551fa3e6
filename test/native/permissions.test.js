import {NativeModules} from 'react-native';
import {permissions} from '../../src/device/native/permissions';
import {onAndroid} from './phone';

const {RNPermissions} = NativeModules;

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('a camera request that ends %s is %s', async (status, answer) => {
  RNPermissions.request.mockResolvedValue(status);
  expect(await permissions.request('camera')).toBe(answer);
});

test.each([true, false])(
  'location counts only when it is precise: %s',
  async precise => {
    const statusOf = name =>
      name.endsWith('FINE_LOCATION') && !precise ? 'denied' : 'granted';
    RNPermissions.check.mockImplementation(async name => statusOf(name));
    RNPermissions.request.mockResolvedValue(onAndroid ? 'blocked' : 'granted');
    RNPermissions.requestMultiple.mockImplementation(async names =>
      Object.fromEntries(
        names.map(name => [
          name,
          names.length > 1 ? statusOf(name) : 'blocked',
        ]),
      ),
    );
    RNPermissions.checkLocationAccuracy.mockResolvedValue(
      precise ? 'full' : 'reduced',
    );
    expect((await permissions.request('location')) === 'granted').toBe(precise);
    expect(await permissions.isGranted('location')).toBe(precise);
  },
);

test('a second prompt waits for the first', async () => {
  let prompting = false;
  async function prompt() {
    if (prompting) {
      return 'blocked';
    }
    prompting = true;
    await new Promise(setImmediate);
    prompting = false;
    return 'granted';
  }
  RNPermissions.request.mockImplementation(prompt);
  RNPermissions.requestNotifications.mockImplementation(async () => ({
    status: await prompt(),
  }));
  expect(
    await Promise.all(['camera', 'notifications'].map(permissions.request)),
  ).toEqual(['granted', 'granted']);
});
